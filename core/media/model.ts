import type { WithId } from '../fields';

export const MEDIA_KINDS = ['photo', 'video', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_PARTS = ['original', 'thumbnail'] as const;
export type MediaPart = (typeof MEDIA_PARTS)[number];

/** Whose gallery lists an item. With `nobody`, only its shares lead to it. */
export type Audience = `org:${string}` | `user:${string}` | 'nobody';
export const orgAudience = (orgId: string): Audience => `org:${orgId}`;
export const ownAudience = (uid: string): Audience => `user:${uid}`;

/** The path of a document whose readers may also open the item. */
export type Share = `conversations/${string}` | `manuals/${string}`;

/** media/{id}, written only by the server, and only once its bytes are ready. */
export interface MediaItem<Time = number> {
  orgId: string;
  /** A member's id, or for a manual's copy the organisation's. */
  ownerId: string;
  sessionId: string | null;
  kind: MediaKind;
  origin: 'upload' | 'snapshot' | 'recording' | 'annotated' | 'copy';
  name: string;
  storageKey: string;
  thumbnailKey: string | null;
  mime: string;
  sizeBytes: number;
  /** Of the upright picture. A document has none. */
  width: number | null;
  height: number | null;
  durationMs: number | null;
  measurementMm: number | null;
  tags: string[];
  tagPrefixes: string[];
  audience: Audience;
  shares: Share[];
  createdAt: Time;
}
export type Item = WithId<MediaItem>;

/** uploads/{id}: a file on its way to becoming media/{id}. Its owner reads it. */
export interface UploadStatus {
  state: 'waiting' | 'processing' | 'ready' | 'failed' | 'cancelled';
  /** Why it failed, in words for the user. */
  problem: string | null;
}

/** Leave for one request to the store. The signature covers the headers, so the URL alone opens nothing. */
export interface Grant {
  url: string;
  headers: Record<string, string>;
  expiresAt: number;
}

export const FILE_GONE = 'This file was deleted, or is not shared with you.';

interface Reader {
  id: string;
  orgId: string;
}

export const audiencesOf = ({ id, orgId }: Reader) => [
  orgAudience(orgId),
  ownAudience(id),
];

export const isPrivate = ({ audience, ownerId }: MediaItem) =>
  audience === ownAudience(ownerId);

/** Whether a member who can open an item may also delete or share it. */
export const mayManage = (
  member: Reader & { role: string },
  item: Pick<MediaItem, 'ownerId' | 'audience'>,
) =>
  item.audience !== 'nobody' &&
  (item.ownerId === member.id || member.role === 'admin');
