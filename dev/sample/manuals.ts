import { randomUUID } from 'node:crypto';
import { readUser } from '../../backend/accounts/users';
import { saveManual } from '../../backend/manuals/save';
import { createDiskStore } from '../blobs/diskStore';
import { arrowMark, PARTS, ringMark, textMark } from '../scene/photos';
import { currentStack } from '../stack/stack';
import { pdfOf } from './documents';
import { addFile, addPhoto } from './items';
import type { SampleMember } from './people';

type SampleStep = [text: string, item?: { id: string }];

export async function addManual(
  author: { id: string },
  title: string,
  steps: SampleStep[],
  published = true,
) {
  const id = randomUUID();
  await saveManual(
    createDiskStore(currentStack()),
    (await readUser(author.id))!,
    {
      id,
      revision: 0,
      title,
      published,
      steps: steps.map(([text, item]) => ({
        id: randomUUID(),
        text,
        mediaId: item?.id ?? null,
      })),
    },
  );
  return id;
}

export async function seedManuals({ admin }: { admin: SampleMember }) {
  const own = (name: string) => ({
    name,
    audience: `user:${admin.id}` as const,
  });
  const [controls, valve, gauge, gears, torques] = await Promise.all([
    addPhoto(admin, PARTS.controls, own('Controls.jpg'), [arrowMark()]),
    addPhoto(admin, PARTS.valve, own('Inlet valve.jpg'), [ringMark(0.32)]),
    addPhoto(admin, PARTS.gauge, own('Gauge.jpg'), [
      textMark('Wait for 0 bar'),
    ]),
    addPhoto(admin, PARTS.gearbox, own('Gears.jpg'), [ringMark(0.3)]),
    addFile(
      admin,
      pdfOf(['Torques', 'Cover bolts: 24 Nm', 'Drain plug: 35 Nm']),
      own('Torques.pdf'),
    ),
  ]);
  await addManual(
    admin,
    'Change the return line filter',
    [['Close the return valve.']],
    false,
  );
  await addManual(admin, 'Replace the line 2 drive gear', [
    ['Lock out the line, and drain the oil into a clean tray.'],
    ['Take off the cover and lift out the marked gear first.', gears],
    ['Fit the new gear. Turn the shaft by hand: it must run without a catch.'],
    ['Tighten the cover bolts crosswise, then refill the oil.', torques],
  ]);
  await addManual(admin, 'Lock out the feed pump', [
    [
      'Stop the pump at its own panel, and wait until the shaft stands still.',
      controls,
    ],
    ['Turn the main isolator to OFF. Fit your own lock and tag.'],
    ['Close the inlet valve fully, turning it clockwise.', valve],
    ['Open the bleed screw until the gauge reads zero.', gauge],
    ['Press Start once to prove that nothing moves.'],
  ]);
}
