// The phone's XMLHttpRequest, as far as Firestore uses it, on this computer's network.
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import {
  followListenStream,
  removeListeners,
} from '../../support/listenStream';

const STATE = { opened: 1, headers: 2, loading: 3, done: 4 };

const removals: Promise<void>[] = [];
const stream = followListenStream(old => removals.push(removeListeners(old)));

/** Waits until the emulator has dropped the listeners of every stream so far. */
export function endListening() {
  stream.end();
  return Promise.all(removals.splice(0));
}

class PhoneRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange?: () => void;

  private outgoing: { method: string; url: URL; headers: object };
  private sent?: ClientRequest;
  private answer?: IncomingMessage;

  open(method: string, url: string) {
    this.outgoing = { method, url: new URL(url), headers: {} };
    this.enter(STATE.opened);
  }

  setRequestHeader(name: string, value: string) {
    this.outgoing.headers[name] = value;
  }

  send(body?: string) {
    const { url, ...options } = this.outgoing;
    // After this goodbye, the emulator would take no request to drop the stream's listeners.
    if (/\/Listen\/.*TYPE=terminate/.test(url.href)) {
      return;
    }
    const text = new Promise<string>(resolve => {
      const finish = () => {
        this.status = this.answer?.complete ? this.status : 0;
        this.enter(STATE.done);
        resolve(this.responseText);
      };
      this.sent = request(url.href, { ...options, agent: false }, answer =>
        this.read(answer).on('close', finish),
      );
      this.sent.on('error', finish).end(body);
    });
    stream.noteRequest(url, body, () => text);
  }

  abort() {
    this.sent?.destroy();
  }

  getResponseHeader(name: string) {
    return this.answer?.headers[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.answer?.headers ?? {})
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  private read(answer: IncomingMessage) {
    this.answer = answer;
    this.status = answer.statusCode;
    this.enter(STATE.headers);
    return answer.setEncoding('utf8').on('data', part => {
      this.responseText += part;
      this.enter(STATE.loading);
    });
  }

  private enter(state: number) {
    if (this.readyState !== STATE.done) {
      this.readyState = state;
      this.onreadystatechange?.();
    }
  }
}

global.XMLHttpRequest = PhoneRequest;
