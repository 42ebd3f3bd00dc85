import type { DataChannel } from './rtc';

const GREETING = 'hello';

/**
 * A data channel that outlives rebuilt connections. The side that is handed the channel
 * greets the side that made it, which sends nothing before: it could be lost unheard.
 */
export class Pipe {
  private channel?: DataChannel;
  private greeted = false;

  constructor(
    private readonly onData: (data: unknown) => void,
    private readonly onOpen: () => void,
  ) {}

  get open() {
    return this.greeted && this.channel?.readyState === 'open';
  }

  /** A phone reports a closed connection's channels as open for a while longer. */
  drop() {
    if (this.channel) {
      this.channel.onmessage = null;
      this.channel.onopen = null;
    }
    this.channel = undefined;
  }

  use(channel: DataChannel, madeHere: boolean) {
    this.drop();
    this.channel = channel;
    this.greeted = false;
    const opened = () => {
      this.greeted = true;
      this.onOpen();
    };
    const greet = () => {
      if (channel.readyState === 'open') {
        channel.send(GREETING);
        opened();
      }
    };
    const onGreeting = madeHere ? opened : greet;
    channel.binaryType = 'arraybuffer';
    channel.onmessage = ({ data }) =>
      data === GREETING ? onGreeting() : this.onData(data);
    if (!madeHere) {
      channel.onopen = greet;
      greet();
    }
  }

  /** Chromium now and then drops what is sent just as it hands over a channel. */
  askAgainIfUngreeted() {
    if (!this.greeted && this.channel?.readyState === 'open') {
      this.channel.send(GREETING);
    }
  }

  /** Says whether it was sent. */
  send(data: string | Uint8Array) {
    if (this.open) {
      this.channel?.send(data);
    }
    return this.open;
  }
}
