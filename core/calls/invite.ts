import * as z from 'zod';

export const CODE_NOT_VALID = 'Code not valid';

/** sessions/{id}/private/invite */
export interface Invite {
  code: string;
  /** The link's 128 random bits, in hex. */
  token: string;
}

export const tokenField = z.string().regex(/^[0-9a-f]{32}$/, CODE_NOT_VALID);
const codeField = z.string().regex(/^\d{9}$/, CODE_NOT_VALID);

export const inviteKeyField = z.union(
  [z.object({ code: codeField }), z.object({ token: tokenField })],
  CODE_NOT_VALID,
);
export type InviteKey = z.infer<typeof inviteKeyField>;

export const formatCode = (code: string) => code.replace(/\d{3}(?=\d)/g, '$& ');

export const inviteLink = (appUrl: string, token: string) =>
  `${appUrl}/join/${token}`;

export const inviteMessage = (appUrl: string, { code, token }: Invite) =>
  `Join my Overshoulder call: ${inviteLink(appUrl, token)}\nOr enter the code ${formatCode(code)}.`;

// Phone keypads set to Arabic, Persian, Hindi, Bengali or Thai type their own digits.
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

export function digitsIn(text: string) {
  return Array.from(text.normalize('NFKC'), character =>
    ZEROS.map(zero => character.charCodeAt(0) - zero).find(
      digit => digit >= 0 && digit <= 9,
    ),
  ).join('');
}

/** Finds the link or the code in whatever was typed or pasted, up to a whole invitation. */
export function readInviteKey(text: string): InviteKey | null {
  // Mail filters wrap links in their own, with the slashes escaped.
  const token = /join(?:\/|%2F)([0-9a-f]{32})/i.exec(text)?.[1];
  if (token) {
    return { token: token.toLowerCase() };
  }
  const grouped = /(?:^|\D)(\d{3}\D?\d{3}\D?\d{3})(?!\d)/.exec(text)?.[1];
  const code = digitsIn(grouped ?? text);
  return code.length === 9 ? { code } : null;
}
