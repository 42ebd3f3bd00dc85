/** Gives a page's camera and microphone signals that can be read back from a recording. */
import type { Page } from '@playwright/test';

/** The time is drawn in binary along the picture's lower edge. */
export const CODE = { bits: 24, height: 0.04 };
export const BEEP_HERTZ = 3000;

/** Where the scene camera looks at a coded time. It runs in the page too. */
export const aimAt = (code: number) => ({
  x: 800 + 90 * Math.sin(code / 1300),
  y: 790 + 60 * Math.sin(code / 1900),
  span: 1000,
  roll: 0,
});

interface Signals {
  /** The pitch of this person's steady "voice". */
  hertz: number;
  /** Also beeps every second, and notes when in `window.beeps`. */
  beeps?: boolean;
}

function install({ hertz, beeps, code, beepHertz }, aim) {
  // Set this to a multiple of 90 to turn the camera as a phone does: by a note on each frame.
  window.cameraRotation = 0;
  window.filmed = [];
  window.sceneAim = () => {
    window.filmed.push(Date.now());
    return aim(window.filmed.at(-1) % 2 ** code.bits);
  };

  // A canvas's own stream takes its frames when the page next paints, which can be much later.
  HTMLCanvasElement.prototype.captureStream = function () {
    const track = new window.MediaStreamTrackGenerator({ kind: 'video' });
    const writer = track.writable.getWriter();
    const context = this.getContext('2d');
    const drawImage = context.drawImage.bind(context);
    context.drawImage = (...image) => {
      drawImage(...image);
      const filmedAt = window.filmed.at(-1);
      context.setTransform(this.width / code.bits, 0, 0, this.height, 0, 0);
      for (let bit = 0; bit < code.bits; bit++) {
        context.fillStyle = (filmedAt >> bit) & 1 ? 'white' : 'black';
        context.fillRect(bit, 1 - code.height, 1, code.height);
      }
      const frame = new window.VideoFrame(this, {
        alpha: 'discard',
        timestamp: (filmedAt - performance.timeOrigin) * 1000,
        rotation: window.cameraRotation,
      });
      writer.write(frame).catch(() => frame.close());
    };
    return new MediaStream([track]);
  };

  window.beeps = [];
  navigator.mediaDevices.getUserMedia = async () => {
    const audio = new AudioContext({ sampleRate: 48000 });
    const microphone = audio.createMediaStreamDestination();
    const quiet = new GainNode(audio, { gain: 0.2 });
    quiet.connect(microphone);
    const sound = frequency => {
      const tone = new OscillatorNode(audio, { frequency });
      tone.connect(quiet);
      tone.start();
      return tone;
    };
    sound(hertz);
    if (beeps) {
      setInterval(() => {
        sound(beepHertz).stop(audio.currentTime + 0.1);
        window.beeps.push(Date.now());
      }, 1000);
    }
    return microphone.stream;
  };
}

/** For `open({ prepare })`. */
export const withSignals = (signals: Signals) => (page: Page) => {
  const settings = JSON.stringify({
    ...signals,
    code: CODE,
    beepHertz: BEEP_HERTZ,
  });
  return page.addInitScript(`(${install})(${settings}, ${aimAt})`);
};
