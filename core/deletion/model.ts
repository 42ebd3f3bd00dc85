/** deletionRequests/{userId}. The user creates it as open, and only the server changes it. */
export interface DeletionRequest<Time = number> {
  userId: string;
  orgId: string;
  state: 'open' | 'done';
  createdAt: Time;
  /** When the work last began. From the first time on, the request cannot be withdrawn. */
  startedAt: Time | null;
  doneAt: Time | null;
}

/** What completing a request would do. */
export interface DeletionReview {
  goes: { files: number; messages: number; marks: number; manuals: number };
  stays: {
    /** The titles of manuals that hold copies of their files. */
    manualTitles: string[];
    /** Other people's, from calls that they took part in. */
    snapshots: number;
    recordings: number;
  };
}

export const requestPath = (userId: string) => `deletionRequests/${userId}`;

export const openRequest = <Time>(
  { id, orgId }: { id: string; orgId: string },
  createdAt: Time,
): DeletionRequest<Time> => ({
  userId: id,
  orgId,
  state: 'open',
  createdAt,
  startedAt: null,
  doneAt: null,
});
