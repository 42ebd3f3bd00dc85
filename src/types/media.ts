import type { UploadSource } from '../../core/media/api';
import type { Grant, Item, MediaPart } from '../../core/media/model';
import type { LocalFile, Transfer } from './files';

export interface UploadMeta extends Transfer {
  /** A UUID. An upload that is repeated with the same key makes one item. */
  key: string;
  source: UploadSource;
  tags?: string[];
}

/** Where the bytes of gallery items are kept. Their metadata and tags are in Firestore. */
export interface MediaStore {
  /** Resolves once the file is checked and in the gallery. A cancelled upload leaves nothing. */
  upload(file: LocalFile, meta: UploadMeta): Promise<Item>;
  getSignedUrl(id: string, part?: MediaPart): Promise<Grant>;

  remove(id: string): Promise<void>;
}

/** An upload as it is asked for, and as the outbox stores it. */
export interface UploadRequest {
  key: string;
  file: LocalFile;
  source: UploadSource;
  tags: string[];
}
