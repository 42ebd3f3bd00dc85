import { createWatchable } from '../../../core/emitter';
import type { CallAlerts, Ringer } from '../../types/ringer';
import { RING_CYCLE_MS, ringVibration } from '../../utils/ringPattern';
import { listen } from './listen';

/** A rising chime, in hertz. */
const NOTES = [659, 831, 988, 1319, 988, 1319];
const NOTE_SECONDS = 0.13;
const LOUDNESS = 0.3;

/** One cycle of the ring: the chime, then silence. */
function chime(audio: AudioContext) {
  const { sampleRate } = audio;
  const length = (sampleRate * RING_CYCLE_MS) / 1000;
  const buffer = audio.createBuffer(1, length, sampleRate);
  const samples = Float32Array.from({ length }, (_, index) => {
    const time = index / sampleRate;
    const pitch = NOTES[Math.floor(time / NOTE_SECONDS)] ?? 0;
    const swell = Math.abs(Math.sin((Math.PI * time) / NOTE_SECONDS));
    return LOUDNESS * swell * Math.sin(2 * Math.PI * pitch * time);
  });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

// A page that nobody has touched may neither vibrate nor sound.
const vibrate = (pattern: number[]) =>
  navigator.userActivation?.hasBeenActive && navigator.vibrate?.(pattern);

function ring() {
  const audio = new AudioContext();
  const source = new AudioBufferSourceNode(audio, {
    buffer: chime(audio),
    loop: true,
  });
  source.connect(audio.destination);
  source.start();
  vibrate(ringVibration());
  return () => {
    vibrate([]);
    void audio.close();
  };
}

function createAlerts(): CallAlerts {
  const permission = createWatchable(Notification.permission);
  // It may have been changed in the browser's settings meanwhile.
  listen(window, ['focus'], () => permission.set(Notification.permission));
  return {
    permission,
    ask: async () => permission.set(await Notification.requestPermission()),
    show(title, body) {
      const shown =
        Notification.permission === 'granted' && !document.hasFocus()
          ? // With one tag, several tabs raise one notification.
            new Notification(title, {
              body,
              tag: 'ring',
              icon: '/icon.svg',
              requireInteraction: true,
            })
          : null;
      shown?.addEventListener('click', () => window.focus());
      return () => shown?.close();
    },
  };
}

/** Phone browsers raise notifications only from a service worker, and suspend a hidden page anyway. */
export const createRinger = (onPc: boolean): Ringer => ({
  ring,
  ...(onPc && 'Notification' in window && { alerts: createAlerts() }),
});
