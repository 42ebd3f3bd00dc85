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

/** RFC 7064 and 7065. One address of any other form would make WebRTC refuse every connection. */
const SERVER = String.raw`([\w.-]+|\[[\da-fA-F:]+\])(:\d{1,5})?`;
const ICE_URL = new RegExp(
  `^(stun:${SERVER}|turns?:${SERVER}(\\?transport=(udp|tcp))?)$`,
);

export function readRelaySettings(
  source: Record<string, unknown>,
): RelaySettings {
  const settings = readSettings(
    {
      ICE_URLS: z
        .string()
        .transform(list => list.split(/[\s,]+/).filter(Boolean))
        .refine(
          urls => urls.every(url => ICE_URL.test(url)),
          'must list addresses like stun:host:3478 or turns:host:443?transport=tcp',
        )
        .refine(
          urls => urls.some(url => url.startsWith('stun:')),
          'must include a stun: address',
        ),
      // A secret that was set from a file usually ends in a line break.
      TURN_SECRET: z.string().trim().min(1, 'is empty'),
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
