import { createWatchable } from '../../../core/emitter';
import { uploadProblem } from '../../../core/media/formats';
import type { Item } from '../../../core/media/model';
import { createSerialQueue } from '../../../core/serial';
import type { LocalFile } from '../../types/files';
import type { UploadRequest } from '../../types/media';
import { describeError, isUnreachable } from '../../utils/errors';
import { device, environment } from '../environment';
import { changeTags } from './items';
import { dropFromOutbox, saveInOutbox } from './outbox';

const FIRST_RETRY_MS = 3000;
const LAST_RETRY_MS = 60_000;

export type UploadProgress =
  | { stage: 'held' | 'queued' | 'checking' | 'stalled' | 'over' }
  | { stage: 'sending'; fraction: number }
  | { stage: 'failed'; problem: string; canRetry: boolean };

export interface UploadOptions {
  /** Whose outbox it is in, if the file exists nowhere else. */
  keptFor?: string;
  /** Tells one screen's uploads from another's. */
  group?: string;
  onDone?(item: Item): void;
}

/** One file on its way to the gallery. It is held until it is queued, and the queue then sends it. */
export class Upload {
  readonly progress = createWatchable<UploadProgress>({ stage: 'held' });

  private readonly changes = createSerialQueue();
  private readonly cancelled = new AbortController();
  private item?: Item;
  private retryMs = FIRST_RETRY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    public request: UploadRequest,
    readonly options: UploadOptions,
  ) {}

  get stage() {
    return this.progress.get().stage;
  }

  queue() {
    const problem = uploadProblem(this.request.file);
    this.move(
      problem
        ? { stage: 'failed', problem, canRetry: false }
        : { stage: 'queued' },
    );
  }

  async send() {
    const { file, ...meta } = this.request;
    this.move({ stage: 'sending', fraction: 0 });
    try {
      const item = await environment().media.upload(file, {
        ...meta,
        signal: this.cancelled.signal,
        onProgress: fraction =>
          this.move(
            fraction < 1
              ? { stage: 'sending', fraction }
              : { stage: 'checking' },
          ),
      });
      await this.changes(() => this.complete(item, meta.tags));
    } catch (error) {
      this.fail(error);
    }
  }

  /** Works before, during and after the upload. */
  setTags(tags: string[]) {
    return this.changes(async () => {
      if (this.item) {
        await changeTags(this.item.id, this.request.tags, tags);
      }
      await this.update({ tags });
    });
  }

  /** Only while it is held. */
  replaceFile(file: LocalFile) {
    return this.changes(async () => {
      const unused = this.stage === 'over' ? file : this.request.file;
      await this.update({ file });
      await device().files.release(unused.uri);
    });
  }

  /** Stops it. A file in the outbox stays there for its owner's next sign-in. */
  async suspend() {
    this.cancelled.abort();
    this.move({ stage: 'over' });
    if (!this.options.keptFor) {
      await this.release();
    }
  }

  async discard() {
    this.cancelled.abort();
    this.move({ stage: 'over' });
    await this.changes(() => this.release());
  }

  private move(progress: UploadProgress) {
    clearTimeout(this.retryTimer);
    if (this.stage !== 'over') {
      this.progress.set(progress);
    }
  }

  private async update(change: Partial<UploadRequest>) {
    this.request = { ...this.request, ...change };
    if (this.options.keptFor && this.stage !== 'over') {
      await saveInOutbox(this.options.keptFor, this.request);
    }
  }

  private async complete(item: Item, sentTags: string[]) {
    const { tags } = this.request;
    const applied = sentTags.filter(tag => item.tags.includes(tag));
    if (applied.join() !== tags.join()) {
      await changeTags(item.id, applied, tags);
    }
    if (this.stage !== 'over') {
      this.item = item;
      this.move({ stage: 'over' });
      this.options.onDone?.(item);
      await this.release();
    }
  }

  private fail(error: unknown) {
    if (this.stage === 'over') {
      return;
    }
    if (isUnreachable(error)) {
      this.move({ stage: 'stalled' });
      this.retryTimer = setTimeout(() => this.queue(), this.retryMs);
      this.retryMs = Math.min(this.retryMs * 2, LAST_RETRY_MS);
    } else {
      this.move({
        stage: 'failed',
        problem: describeError(error),
        canRetry: true,
      });
    }
  }

  private async release() {
    try {
      if (this.options.keptFor) {
        await dropFromOutbox(this.options.keptFor, this.request.key);
      }
      await device().files.release(this.request.file.uri);
    } catch (error) {
      console.warn("An upload's local copy could not be removed.", error);
    }
  }
}
