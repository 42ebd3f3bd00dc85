import type { EventType, SessionEvent } from '../../core/calls/model';
import { formatLength } from '../../core/measure/length';

const DEVICES: Record<string, string> = {
  ios: ' from an iPhone or iPad',
  android: ' from an Android phone',
  pc: ' from a PC',
};
const LEAVINGS: Record<string, string> = {
  lost: 'lost the connection',
  removed: 'was removed',
  ended: 'left as the call ended',
};
const CAMERAS: Record<string, string> = {
  back: 'the rear camera',
  front: 'the front camera',
};

const WORDS: Record<EventType, (payload: SessionEvent['payload']) => string> = {
  join: ({ platform }) => `joined${DEVICES[String(platform)] ?? ''}`,
  leave: ({ reason }) => LEAVINGS[String(reason)] ?? 'left',
  freeze: () => 'froze the view',
  unfreeze: () => 'unfroze the view',
  snapshot: () => 'took a snapshot',
  record_start: () => 'started recording',
  record_stop: () => 'stopped recording',
  measure: ({ measurementMm }) =>
    `measured ${formatLength(Number(measurementMm))}`,
  screen_share: ({ active }) =>
    `${active ? 'started' : 'stopped'} sharing a screen`,
  camera_switch: ({ camera }) =>
    `switched to ${CAMERAS[String(camera)] ?? 'another camera'}`,
  presenter: () => 'became the presenter',
};

/** What someone did, to follow their name. */
export const deedOf = ({ type, payload }: SessionEvent) => WORDS[type](payload);
