// The file libraries, on this computer's disk and network. Pickers and viewers only note what they are asked.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createElement, useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { currentStack } from '../../../dev/stack/stack';

const home = path.join(currentStack().folder, `phone-${randomUUID()}`);
const lent = new Map<string, Buffer>();

const uploadJobs: { cancelled: AbortController; progress(event): void }[] = [];

/** As on iOS: progress goes to every job, a broken transfer ends with no status, and a refusal rejects. */
function uploadFiles({ toUrl, method, headers, files: [file], ...options }) {
  expect(options.binaryStreamOnly).toBe(true);
  const cancelled = new AbortController();
  const jobId = uploadJobs.push({ cancelled, progress: options.progress });
  async function run() {
    const body = await fs.readFile(file.filepath);
    uploadJobs.forEach(({ progress }) =>
      progress({
        jobId,
        totalBytesSent: 0,
        totalBytesExpectedToSend: body.length,
      }),
    );
    const response = await fetch(toUrl, {
      method,
      headers: {
        ...headers,
        'content-type': file.filetype ?? 'application/octet-stream',
      },
      body,
      signal: cancelled.signal,
    }).catch(() => null);
    const result = { jobId, statusCode: response?.status };
    if (result.statusCode >= 400) {
      throw Object.assign(new Error(response.statusText), { result });
    }
    return result;
  }
  return { jobId, promise: run() };
}

export const disk = {
  CachesDirectoryPath: `${home}/caches`,
  DocumentDirectoryPath: `${home}/documents`,

  exists: async (file: string) => existsSync(file),
  mkdir: (folder: string) => fs.mkdir(folder, { recursive: true }),
  unlink: (file: string) => fs.rm(file, { recursive: true }),
  moveFile: fs.rename,
  copyFile: fs.copyFile,
  readdir: fs.readdir,
  readFile: fs.readFile,
  writeFile: fs.writeFile,
  stat: fs.stat,
  uploadFiles,
  stopUpload: (jobId: number) => uploadJobs[jobId - 1].cancelled.abort(),
};

/** The names of all the files that the app holds. */
export async function filesOnPhone() {
  const entries = await fs.readdir(home, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(({ name }) => name);
}

async function temporaryCopy(name: string, bytes: Buffer) {
  const folder = `${disk.CachesDirectoryPath}/${randomUUID()}`;
  await disk.mkdir(folder);
  await fs.writeFile(`${folder}/${name}`, bytes);
  return pathToFileURL(`${folder}/${name}`).href;
}

/** A download waits for this at half of its bytes. */
export const halfWay = jest.fn();

const request =
  (options: { path?: string }) =>
  (method: string, url: string, headers: object, wrapped?: string) => {
    const cancelled = new AbortController();
    const file = wrapped?.replace('wrapped:', '');
    let onProgress: ((sent: number, total: number) => void) | undefined;
    async function run() {
      if (file && Platform.OS === 'ios') {
        console.error('On iOS, this library reads the whole file into memory.');
      }
      const body = file && (await fs.readFile(file));
      onProgress?.(0, body?.length ?? -1);
      const response = await fetch(url, {
        method,
        headers,
        body,
        signal: cancelled.signal,
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (options.path) {
        await fs.writeFile(options.path, bytes);
        onProgress?.(bytes.length / 2, bytes.length);
        await halfWay(cancelled.signal);
        cancelled.signal.throwIfAborted();
      }
      return { info: () => ({ status: response.status }) };
    }
    return Object.assign(run(), {
      progress: listener => (onProgress = listener),
      uploadProgress: listener => (onProgress = listener),
      cancel: () => cancelled.abort(),
    });
  };

export const openedOutside = jest.fn(async () => true);
export const seeks = jest.fn();
export const library = { launchImageLibrary: jest.fn() };
export const documents = {
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(async () => [{ error: null }]),
  keepLocalCopy: async ({ files: [{ uri, fileName }] }) => [
    {
      status: 'success',
      localUri: await temporaryCopy(fileName, lent.get(uri)),
    },
  ],
};

/** What the person will choose in the next photo picker. */
export async function willPickPhoto(fileName: string, bytes: Buffer) {
  const uri = await temporaryCopy(fileName, bytes);
  library.launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri, fileName }],
  });
}

/** What the person will choose in the next document picker. Android only lends it. */
export async function willPickDocument(name: string, bytes: Buffer) {
  const uri =
    Platform.OS === 'ios'
      ? await temporaryCopy(name, bytes)
      : `content://documents/${lent.size}`;
  lent.set(uri, bytes);
  documents.pick.mockResolvedValueOnce([{ uri, name, type: null }]);
}

/** On iOS, the library ends the app's audio session when its last player closes. */
export const audioSessionEnded = jest.fn();
let openPlayers = 0;

function Video({ ref, ...props }) {
  useEffect(() => {
    openPlayers++;
    return () => {
      if (--openPlayers === 0 && Platform.OS === 'ios') {
        audioSessionEnded();
      }
    };
  }, []);
  useImperativeHandle(ref, () => ({ seek: seeks }));
  return createElement('Video', { testID: 'player', ...props });
}

const Pdf = props => createElement('Pdf', { testID: 'pdf', ...props });

jest.doMock('@dr.pogodin/react-native-fs', () => disk);
jest.doMock('@react-native-documents/picker', () => documents);
jest.doMock('react-native-image-picker', () => library);
jest.doMock('react-native-pdf', () => Pdf);
jest.doMock('react-native-video', () => Video);
jest.doMock('react-native-blob-util', () => ({
  fetch: request({}),
  config: options => ({ fetch: request(options) }),
  wrap: (file: string) => `wrapped:${file}`,
  fs: { readFile: fs.readFile },
  ios: { openDocument: openedOutside },
  android: { actionViewIntent: openedOutside },
}));
