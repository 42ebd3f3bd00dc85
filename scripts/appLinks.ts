import * as z from 'zod';
import { readSettings } from '../core/settings';

const APP_ID = 'app.overshoulder';
const FINGERPRINT = /([0-9A-F]{2}:){31}[0-9A-F]{2}/gi;

/** The files by which the web host lets its links open the installed apps, by their path on it. */
export function appLinkFiles(source: Record<string, unknown>) {
  const { APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = readSettings(
    {
      APPLE_TEAM_ID: z
        .string()
        .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
        .optional(),
      ANDROID_CERT_SHA256: z
        .string()
        .regex(FINGERPRINT, 'must be 32 pairs of hex digits, joined by colons')
        .optional(),
    },
    source,
  );
  return {
    ...(APPLE_TEAM_ID && {
      '.well-known/apple-app-site-association': {
        applinks: {
          details: [
            {
              appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
              components: [{ '/': '/*' }],
            },
          ],
        },
      },
    }),
    ...(ANDROID_CERT_SHA256 && {
      '.well-known/assetlinks.json': [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints:
              ANDROID_CERT_SHA256.toUpperCase().match(FINGERPRINT),
          },
        },
      ],
    }),
  };
}
