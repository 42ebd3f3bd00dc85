import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { runTool } from '../../backend/media/ffmpeg';
import { publishItem, type ItemDraft } from '../../backend/media/items';
import type { Drawing } from '../../core/marks/model';
import {
  extensionOf,
  kindOfExtension,
  SERVED_TYPES,
  type ServedFormat,
} from '../../core/media/formats';
import { createDiskStore } from '../blobs/diskStore';
import type { Aim } from '../scene/camera';
import { photograph } from '../scene/photos';
import { admin } from '../stack/admin';
import { currentStack } from '../stack/stack';

type Owner = { id: string; orgId: string };
type Details = Partial<ItemDraft> & { name: string };

const PHOTO = { width: 1280, height: 960 };
const FILM = { width: 640, height: 480 };

/** Puts a file in the gallery as it is. Its name tells its type. */
export async function addFile(
  owner: Owner,
  bytes: Buffer,
  details: Details,
  poster?: Buffer,
) {
  admin();
  const format = extensionOf(details.name) as ServedFormat;
  const item = await publishItem(
    createDiskStore(currentStack()),
    {
      id: randomUUID(),
      orgId: owner.orgId,
      ownerId: owner.id,
      origin: 'upload',
      kind: kindOfExtension(format)!,
      mime: SERVED_TYPES[format],
      ...details,
    },
    {
      original: { stream: Readable.from(bytes), sizeBytes: bytes.length },
      poster,
    },
  );
  return item!;
}

export function addPhoto(
  owner: Owner,
  aim: Aim,
  details: Details,
  marks?: Drawing[],
) {
  const jpeg = photograph(aim, PHOTO, marks);
  return addFile(owner, jpeg, { ...PHOTO, ...details }, jpeg);
}

/** A slow zoom into a part of the machine. */
export async function addFilm(
  owner: Owner,
  aim: Aim,
  details: Details & { durationMs: number },
  marks?: Drawing[],
) {
  const folder = await mkdtemp(path.join(tmpdir(), 'film-'));
  const [still, film] = ['still.jpg', 'film.mp4'].map(name =>
    path.join(folder, name),
  );
  const poster = photograph(aim, PHOTO, marks);
  const frames = details.durationMs / 100;
  try {
    await writeFile(still, poster);
    await runTool('ffmpeg', [
      ...['-i', still, '-vf'],
      `zoompan=z=1+0.12*on/${frames}:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=${frames}:fps=10:s=${FILM.width}x${FILM.height}`,
      ...'-preset ultrafast -g 20 -pix_fmt yuv420p -movflags +faststart'.split(
        ' ',
      ),
      film,
    ]);
    return await addFile(
      owner,
      await readFile(film),
      { ...FILM, ...details },
      poster,
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}
