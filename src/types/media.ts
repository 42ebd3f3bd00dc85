import type { UploadSource } from '../../core/media/api';
import type { Grant, Item, MediaPart } from '../../core/media/model';
import type { LocalFile, Transfer } from './files';

export interface UploadMeta extends Transfer {
  /** The new item's id. An upload that is repeated with it makes one item. */
  id: string;
  source: UploadSource;
  tags?: string[];
}

/** Where the bytes of gallery items are kept. Their metadata and tags are in Firestore. */
export interface MediaStore {
  /** Resolves once the file is checked and in the gallery. */
  upload(file: LocalFile, meta: UploadMeta): Promise<Item>;
  getSignedUrl(id: string, part?: MediaPart): Promise<Grant>;
  /** Deletes an item, or what there is of its upload. */
  remove(id: string): Promise<void>;
}
