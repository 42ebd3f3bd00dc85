import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { checkPhoto } from '../../../backend/media/checks/photo';
import { SERVED_TYPES } from '../../../core/media/formats';
import { docxOf, pdfOf, xlsxOf } from '../../../dev/sample/documents';
import { currentStack } from '../../../dev/stack/stack';
import {
  beginUpload,
  download,
  storedBytesOf,
  upload,
} from '../../support/media';
import * as files from '../../support/mediaFiles';
import { newTeam, signedIn, type Client } from '../../support/people';

const { cutOff, lookOf, UPRIGHT, uprightPicture } = files;
const MB = 2 ** 20;
let worker: Client;

beforeAll(async () => {
  worker = await signedIn((await newTeam()).worker);
});

// Straight to the check, since the emulated queue takes a second over each task.
test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %d is turned upright',
  async orientation => {
    const received = path.join(
      currentStack().folder,
      `orientation-${orientation}`,
    );
    await writeFile(received, await files.jpegFromPhone(orientation));
    const served = await checkPhoto(received, 'jpg');
    expect(await lookOf(await readFile(served.path))).toEqual(UPRIGHT);
  },
);

test.each([
  ['on its side.JPG', () => files.jpegFromPhone(6), 'jpeg'],
  ['IMG_0001.HEIC', files.heic, 'jpeg'],
  ['really HEIC.jpg', files.heic, 'jpeg'],
  ['ポンプ №4 مضخة.png', () => uprightPicture().png().toBuffer(), 'png'],
  ['no extension', () => uprightPicture().webp().toBuffer(), 'jpeg'],
])(
  'the photo "%s" is served upright, without metadata',
  async (name, make, format) => {
    const { id, item, problem } = await upload(worker, name, await make());
    expect(problem).toBeNull();
    const served = await download(worker, id);

    expect(item).toMatchObject({
      name,
      kind: 'photo',
      mime: `image/${format}`,
      width: 192,
      height: 128,
      sizeBytes: served.length,
    });
    expect(await lookOf(served)).toEqual(UPRIGHT);
    expect(await lookOf(await download(worker, id, 'thumbnail'))).toEqual(
      UPRIGHT,
    );
    const { exif, xmp, format: found } = await sharp(served).metadata();
    expect([found, exif, xmp]).toEqual([format, undefined, undefined]);
  },
);

test.each([
  ['rotated HEVC.MOV', () => files.rotatedMov()],
  ['rotated H.264.mp4', () => files.rotatedMov('-pix_fmt yuv420p')],
  ['no stated length.webm', files.webm],
])(
  'the video "%s" plays upright everywhere, without its location',
  async (name, make) => {
    const sent = await make();
    const { id, item, problem } = await upload(worker, name, sent);
    expect(problem).toBeNull();
    const served = await download(worker, id);
    const facts = files.probe(served);

    expect(item).toMatchObject({
      kind: 'video',
      mime: 'video/mp4',
      width: 192,
      height: 128,
    });
    expect(item.durationMs / 1000).toBeCloseTo(2, 0);
    expect(facts.streams).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p' },
      { codec_name: 'aac' },
    ]);
    expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
    expect(await lookOf(files.firstFrame(served))).toEqual(UPRIGHT);
    expect(await lookOf(await download(worker, id, 'thumbnail'))).toEqual(
      UPRIGHT,
    );
    expect(JSON.stringify(files.probe(sent))).toContain(files.PLACE);
    expect(JSON.stringify(facts)).not.toMatch(/"location|59\.329/i);
  },
);

test.each([
  ['Spec.PDF', 'pdf', pdfOf(['Torque'])],
  ['really a PDF.docx', 'pdf', pdfOf(['Torque'])],
  ['permit.docx', 'docx', docxOf(['Lock out'])],
  ['запчасти.xlsx', 'xlsx', xlsxOf([['Seal', '4']])],
  ['starts like a bitmap.txt', 'txt', Buffer.from('BMW line, 20 °C\r\n')],
])('the document "%s" is served as it came', async (name, format, bytes) => {
  const { id, item } = await upload(worker, name, bytes);
  expect(item).toMatchObject({
    kind: 'document',
    mime: SERVED_TYPES[format],
    thumbnailKey: null,
  });
  expect(await download(worker, id)).toEqual(bytes);
});

test.each([
  [
    'cut.jpg',
    async () => cutOff(await uprightPicture().jpeg().toBuffer()),
    /cut off/,
  ],
  ['cut.heic', async () => cutOff(await files.heic()), /cut off/],
  ['cut.mp4', async () => cutOff(await files.mp4()), /cut off/],
  ['cut.mov', async () => cutOff(await files.rotatedMov()), /cut off/],
  ['cut.webm', async () => cutOff(await files.webm()), /cut off/],
  ['cut.pdf', () => cutOff(pdfOf(['Torque'])), /cut off/],
  ['cut.docx', () => cutOff(docxOf(['Lock out'])), /cut off/],
  ['huge.jpg', files.absurdJpeg, /too many pixels \(60000 × 60000\)/],
  ['sound.mp4', files.soundOnlyMp4, /no picture/],
  [
    'page.pdf',
    () => Buffer.from('<html><p>Not found'),
    /named \.pdf, but holds something else/,
  ],
  [
    'archive.xlsx',
    () => zipSync({ 'a.txt': new Uint8Array(9) }),
    /not allowed/,
  ],
  ['notepad.txt', () => Buffer.from('\uFEFF20 °C', 'utf16le'), /not UTF-8/],
  [
    'large PDF.mp4',
    () => Buffer.concat([pdfOf(['Torque'])], 25 * MB + 1),
    /document can be at most 25 MB/,
  ],
])(
  '"%s" is refused with its cause, and leaves nothing',
  async (name, make, cause) => {
    const { id, item, problem } = await upload(worker, name, await make());
    expect(problem).toMatch(cause);
    expect(item).toBeUndefined();
    expect(await storedBytesOf(id)).toEqual([]);
  },
);

test.each([
  ['empty.txt', 0, /empty/],
  ['photo.jpg', 25 * MB + 1, /photo can be at most 25 MB/],
  ['manual.pdf', 25 * MB + 1, /document can be at most 25 MB/],
  ['film.mov', 200 * MB + 1, /video can be at most 200 MB/],
  ['setup.exe', 10, /not allowed/],
])(
  '"%s" of %d bytes is refused before it is sent',
  async (name, size, cause) => {
    await expect(beginUpload(worker, name, size)).rejects.toThrow(cause);
  },
);
