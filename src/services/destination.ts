let wanted: string | null = null;

/** Remembers a member's link that was opened while signed out. Null forgets it. */
export function openAfterSignIn(path: string | null) {
  wanted = path;
}

export const wantedPath = () => wanted;
