import type { Drawing } from '../../core/marks/model';
import type { PicturePoint } from '../../core/marks/space';

/** What a `MarkCanvas` tells its owner. The owner hands sketches back to it among the marks. */
export interface MarkEditor {
  /** The pen is down, or a text is begun. */
  begin?(): void;
  /** The mark so far. It keeps its id until it is finished or discarded. */
  sketch(drawing: Drawing): void;
  /** `pinned` is a text that is to stay on the screen, not on the object. */
  finish(drawing: Drawing, pinned?: boolean): void;
  discard(id: string): void;
  /** Follows every `begin`. */
  end?(): void;
  erase(ids: string[]): void;
  point?(at: PicturePoint | null): void;
}
