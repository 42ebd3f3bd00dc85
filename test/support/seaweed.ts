import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { createS3Store } from '../../backend/media/s3';
import { LOOPBACK } from '../../dev/addresses';
import { findProgram, SetupProblem } from '../../dev/stack/prerequisites';
import { freePorts } from './ports';
import { until } from './until';

const LISTENERS = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** The rule that docs/gallery.md asks of the operator, for any origin. */
const CORS_RULE = {
  AllowedOrigins: ['*'],
  AllowedMethods: ['GET', 'PUT'],
  AllowedHeaders: ['*'],
  ExposeHeaders: ['Accept-Ranges', 'Content-Range'],
};

/** Starts a real SeaweedFS on loopback, and gives the production adapter pointed at it. */
export async function startSeaweed() {
  const program = findProgram('weed');
  if (!program) {
    throw new SetupProblem("This test needs SeaweedFS's weed on PATH.");
  }
  const cwd = mkdtempSync(path.join(tmpdir(), 'seaweed-'));
  const ports = await freePorts(LISTENERS.length);
  const [accessKey, secretKey] = ['functions', randomUUID()];
  writeFileSync(
    path.join(cwd, 's3.json'),
    JSON.stringify({
      identities: [
        {
          name: accessKey,
          credentials: [{ accessKey, secretKey }],
          actions: ['Admin'],
        },
      ],
    }),
  );
  const server = spawn(
    program,
    [
      'server',
      `-dir=${cwd}`,
      `-ip=${LOOPBACK}`,
      `-ip.bind=${LOOPBACK}`,
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=16',
      '-volume.max=32',
      '-filer.localSocket=filer.sock',
      '-s3',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-s3.port.iceberg=0',
      ...LISTENERS.map((name, index) => `-${name}=${ports[index]}`),
    ],
    { cwd, stdio: 'ignore' },
  );
  const exited = once(server, 'exit');
  const kill = () => server.kill('SIGKILL');
  process.once('exit', kill);

  const settings = {
    S3_URL: `http://${LOOPBACK}:${ports[0]}`,
    S3_BUCKET: 'media',
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  };
  const operator = new S3({
    endpoint: settings.S3_URL,
    region: settings.S3_REGION,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    forcePathStyle: true,
  });
  const store = createS3Store(settings);
  await until(
    () => operator.createBucket({ Bucket: settings.S3_BUCKET }),
    90_000,
  );
  await until(() =>
    store.write('ready', Buffer.from('yes'), 'text/plain').then(() => true),
  );

  await operator.putBucketCors({
    Bucket: settings.S3_BUCKET,
    CORSConfiguration: { CORSRules: [CORS_RULE] },
  });

  return {
    settings,
    store,
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
      rmSync(cwd, { recursive: true });
    },
  };
}
