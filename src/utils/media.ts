import dayjs from 'dayjs';
import type { Size } from '../../core/marks/space';
import type { Item } from '../../core/media/model';
import { dayAndTime } from './format';

/** "820 B", "34 KB" or "12.5 MB". */
export function fileSize(bytes: number) {
  if (bytes < 1024) {
    return `${bytes} B`;
  }
  return bytes < 1000 * 1024
    ? `${Math.round(bytes / 1024)} KB`
    : `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

export const KIND_NAMES = {
  photo: 'Photo',
  video: 'Video',
  document: 'Document',
};
const ORIGIN_NAMES: Partial<Record<Item['origin'], string>> = {
  snapshot: 'Snapshot',
  recording: 'Recording',
  annotated: 'Annotated photo',
};

export const kindName = ({ kind, origin }: Item) =>
  ORIGIN_NAMES[origin] ?? KIND_NAMES[kind];

export const kindAndTime = (item: Item) =>
  `${kindName(item)} · ${dayAndTime(item.createdAt)}`;

export const pictureSize = ({ width, height }: Item): Size => ({
  width: width ?? 1,
  height: height ?? 1,
});

export interface GridRow {
  startsDay: boolean;
  items: Item[];
}

/** Lays sorted items out in rows, with a new row for each day. */
export function rowsByDay(items: Item[], columns: number) {
  const rows: GridRow[] = [];
  let lastDay: number | undefined;
  for (const item of items) {
    const day = dayjs(item.createdAt).startOf('day').valueOf();
    const row = rows[rows.length - 1];
    if (day === lastDay && row.items.length < columns) {
      row.items.push(item);
    } else {
      rows.push({ startsDay: day !== lastDay, items: [item] });
    }
    lastDay = day;
  }
  return rows;
}

/** Cuts a text of any length into pieces that a list can show one by one, at line ends where it can. */
export const textBlocks = (text: string) =>
  (
    text
      .replace(/^\uFEFF/, '')
      .replace(/\r\n?/g, '\n')
      .match(/[^]{1,2000}(?:\n|$)|[^]{1,2000}/gu) ?? []
  ).map(block => block.replace(/\n$/, ''));
