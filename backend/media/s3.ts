import type { Readable } from 'node:stream';
import type { GetObjectCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import * as z from 'zod';
import { readSettings, tlsAddress } from '../../core/settings';
import {
  newGrantSecret,
  SECRET_HEADER,
  type BlobStore,
  type StoredBlob,
} from './blobs';

const PARALLEL_DELETES = 20;
/** The library would wait for ever for a silent store. Copying or closing a large file can take long. */
const SILENCE_LIMIT_MS = { usual: 10_000, largeFile: 120_000 };

export const readStoreSettings = (source: Record<string, unknown>) =>
  readSettings(
    {
      S3_URL: tlsAddress,
      S3_BUCKET: z.string(),
      S3_REGION: z.string().default('us-east-1'),
      S3_ACCESS_KEY: z.string(),
      S3_SECRET_KEY: z.string(),
    },
    source,
  );
type StoreSettings = ReturnType<typeof readStoreSettings>;

async function connect(settings: StoreSettings) {
  const [sdk, { getSignedUrl }] = await Promise.all([
    import('@aws-sdk/client-s3'),
    import('@aws-sdk/s3-request-presigner'),
  ]);
  const waiting = (socketTimeout: number) =>
    new sdk.S3({
      endpoint: settings.S3_URL,
      region: settings.S3_REGION,
      credentials: {
        accessKeyId: settings.S3_ACCESS_KEY,
        secretAccessKey: settings.S3_SECRET_KEY,
      },
      forcePathStyle: true,
      // The default checksums are an extension that many servers lack.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: SILENCE_LIMIT_MS.usual,
        socketTimeout,
      },
    });
  return {
    sdk,
    getSignedUrl,
    client: waiting(SILENCE_LIMIT_MS.usual),
    patientClient: waiting(SILENCE_LIMIT_MS.largeFile),
  };
}

/** A bucket on any server that speaks the S3 protocol. */
export function createS3Store(settings: StoreSettings): BlobStore {
  const Bucket = settings.S3_BUCKET;
  let connection: ReturnType<typeof connect> | undefined;
  const connected = () => (connection ??= connect(settings));

  async function sign(
    request: GetObjectCommand | PutObjectCommand,
    lifetimeMs: number,
    required: Record<string, string> = {},
  ) {
    const { client, getSignedUrl } = await connected();
    const command = request as GetObjectCommand;
    const headers = { ...required, [SECRET_HEADER]: newGrantSecret() };
    command.middlewareStack.add(
      next => args => {
        Object.assign((args.request as { headers: object }).headers, headers);
        return next(args);
      },
      { step: 'build' },
    );
    // A signature's time has whole seconds.
    const signedAt = Math.floor(Date.now() / 1000) * 1000;
    const url = await getSignedUrl(client, command, {
      signingDate: new Date(signedAt),
      expiresIn: lifetimeMs / 1000,
      signableHeaders: new Set(Object.keys(headers)),
    });
    return { url, headers, expiresAt: signedAt + lifetimeMs };
  }

  async function list(folder: string) {
    const { sdk, client } = await connected();
    const found: StoredBlob[] = [];
    for await (const page of sdk.paginateListObjectsV2(
      { client },
      { Bucket, Prefix: folder },
    )) {
      for (const { Key = '', Size = 0 } of page.Contents ?? []) {
        found.push({ key: Key, sizeBytes: Size });
      }
    }
    return found;
  }

  return {
    async grantWrite(Key, { mime, sizeBytes }, lifetimeMs) {
      const { sdk } = await connected();
      return sign(
        new sdk.PutObjectCommand({ Bucket, Key, ContentLength: sizeBytes }),
        lifetimeMs,
        { 'content-type': mime, 'if-none-match': '*' },
      );
    },
    async grantRead(Key, lifetimeMs) {
      const { sdk } = await connected();
      return sign(
        // A browser's cache would otherwise answer the bare URL, even after a sign-out.
        new sdk.GetObjectCommand({
          Bucket,
          Key,
          ResponseCacheControl: 'no-store',
        }),
        lifetimeMs,
      );
    },
    async write(Key, content, ContentType) {
      // The library would wait for ever for the rest of a stream that has failed.
      const broken = new AbortController();
      if ('stream' in content) {
        content.stream.once('error', error => broken.abort(error));
      }
      const { client, patientClient } = await connected();
      const place = { Bucket, Key, ContentType };
      await ('stream' in content
        ? patientClient.putObject(
            {
              ...place,
              Body: content.stream,
              ContentLength: content.sizeBytes,
            },
            { abortSignal: broken.signal },
          )
        : client.putObject({ ...place, Body: content }));
    },
    async read(Key) {
      const { client } = await connected();
      return (await client.getObject({ Bucket, Key })).Body as Readable;
    },
    async copy(from, Key) {
      const { patientClient } = await connected();
      await patientClient.copyObject({
        Bucket,
        Key,
        CopySource: `${Bucket}/${from}`,
      });
    },
    list,
    async removeFolder(folder) {
      const { client } = await connected();
      const left = await list(folder);
      // Singly, since servers disagree on the checksum that a bulk delete needs.
      while (left.length > 0) {
        await Promise.all(
          left
            .splice(0, PARALLEL_DELETES)
            .map(({ key }) => client.deleteObject({ Bucket, Key: key })),
        );
      }
    },
  };
}
