import { Timestamp } from 'firebase-admin/firestore';
import { arrowMark, PARTS, ringMark, textMark } from '../scene/photos';
import { docxOf, pdfOf, xlsxOf } from './documents';
import { addFile, addFilm, addPhoto } from './items';
import { addPastCall } from './pastCalls';
import type { SampleTeam } from './people';

const snapshot = (name: string, ...tags: string[]) => ({
  origin: 'snapshot' as const,
  name: `${name}.jpg`,
  tags,
});

async function gearboxCall({ worker, expert }: SampleTeam) {
  const { log, during } = await addPastCall({
    title: 'Line 2 gearbox',
    hoursAgo: 1.5,
    minutes: 23,
    members: [worker, expert],
    guestName: 'Vera Gomez',
  });
  const marks = [ringMark(0.3), textMark('Lift this gear first')];
  await Promise.all([
    log(4, 'freeze', expert.id),
    log(6, 'unfreeze', expert.id),
    log(11, 'record_start', expert.id),
    log(11.2, 'record_stop', expert.id),
  ]);
  await addPhoto(
    expert,
    PARTS.gearbox,
    { ...snapshot('Worn drive gear', 'gearbox', 'line 2'), ...during(5) },
    marks,
  );
  await addPhoto(
    worker,
    PARTS.motor,
    { ...snapshot('Pump motor', 'pump', 'motor', 'line 2'), ...during(17) },
    [arrowMark()],
  );
  await addFilm(
    expert,
    PARTS.whole,
    {
      origin: 'recording',
      name: 'Line 2 gearbox.mp4',
      tags: ['gearbox', 'training'],
      durationMs: 12_000,
      ...during(11),
    },
    [arrowMark()],
  );
}

async function pressureCall({ worker, expert, admin }: SampleTeam) {
  const { during } = await addPastCall({
    title: 'Pump 4 loses pressure',
    hoursAgo: 25,
    minutes: 41,
    members: [worker, expert, admin],
  });
  await addPhoto(worker, PARTS.gauge, {
    ...snapshot('Outlet pressure', 'pump', 'pressure'),
    ...during(3),
  });
  await addPhoto(
    expert,
    PARTS.valve,
    { ...snapshot('Inlet valve', 'pump', 'valve'), ...during(12) },
    [ringMark(0.32), textMark('Close this fully')],
  );
  await addPhoto(worker, PARTS.returnLine, {
    ...snapshot('Return line', 'valve', 'leak'),
    ...during(30),
  });
}

async function controlsCall({ worker, expert, admin }: SampleTeam) {
  const { log, during } = await addPastCall({
    title: 'Control board swap',
    hoursAgo: 76,
    minutes: 18,
    members: [worker, admin, expert],
  });
  await log(6, 'screen_share', expert.id, { active: true });
  await log(9, 'screen_share', expert.id, { active: false });
  await addPhoto(worker, PARTS.controls, {
    ...snapshot('Fault 0742', 'controls', 'fault'),
    ...during(4),
  });
  await addPhoto(
    expert,
    PARTS.terminals,
    { ...snapshot('Terminal block', 'controls', 'wiring'), ...during(13) },
    [arrowMark(), textMark('Loose wire')],
  );
}

async function documents({ expert, admin }: SampleTeam) {
  const uploaded = (name: string, hoursAgo: number, ...tags: string[]) => ({
    name,
    tags,
    createdAt: Timestamp.fromMillis(Date.now() - hoursAgo * 3_600_000),
  });
  const spec = [
    'Gearbox torque values',
    'Cover bolts, M8: 24 Nm',
    'Drive gear nut, M16: 140 Nm',
    'Drain plug: 35 Nm',
  ];
  const parts = [
    ['Part', 'In stock'],
    ['Shaft seal 35 mm', '4'],
    ['Drive gear', '1'],
  ];
  const handover =
    'Pump 4\n\nThe inlet valve was a quarter open. It holds 6 bar again.\nCheck the return line for drips on the next shift.\n';
  await Promise.all([
    addFile(
      expert,
      pdfOf(spec),
      uploaded('gearbox-torque.pdf', 23, 'gearbox', 'spec'),
    ),
    addFile(
      expert,
      Buffer.from(handover),
      uploaded('Shift handover.txt', 23.5, 'pump'),
    ),
    addFile(admin, xlsxOf(parts), uploaded('Spare parts.xlsx', 77, 'spares')),
    addFile(
      admin,
      docxOf(['Lock out the main switch before opening a cover.']),
      uploaded('Work permit.docx', 170, 'safety'),
    ),
  ]);
}

/** Past calls with their snapshots and a recording, and a document of each kind. */
export const seedGallery = (team: SampleTeam) =>
  Promise.all(
    [gearboxCall, pressureCall, controlsCall, documents].map(seed =>
      seed(team),
    ),
  );
