import { createHmac } from 'node:crypto';
import * as z from 'zod';
import type { IceServer } from '../../core/peer/rtc';
import { readSettings } from '../../core/settings';

/** The operator's coturn, run with `use-auth-secret`. */
export interface RelaySettings {
  urls: string[];
  secret: string;
}

/** Outlasts a shift, since a connection that is rebuilt late in a call signs in again. */
const CREDENTIAL_SECONDS = 8 * 60 * 60;

export function readRelaySettings(
  source: Record<string, unknown>,
): RelaySettings {
  const settings = readSettings(
    {
      ICE_URLS: z
        .string()
        .transform(list => list.split(/[\s,]+/).filter(Boolean))
        .refine(
          urls => urls.every(url => /^(stun|turns?):\S+$/.test(url)),
          'must list stun:, turn: or turns: addresses',
        )
        .refine(
          urls => urls.some(url => url.startsWith('stun:')),
          'must include a stun: address',
        ),
      TURN_SECRET: z.string(),
    },
    source,
  );
  return { urls: settings.ICE_URLS, secret: settings.TURN_SECRET };
}

export function iceServersFor(
  uid: string,
  { urls, secret }: RelaySettings,
): IceServer[] {
  const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_SECONDS}:${uid}`;
  const credential = createHmac('sha1', secret)
    .update(username)
    .digest('base64');
  return urls.map(url =>
    url.startsWith('stun:')
      ? { urls: [url] }
      : { urls: [url], username, credential },
  );
}
