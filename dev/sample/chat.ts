import { addConversation } from './conversations';
import type { SampleMember, SampleTeam } from './people';

const DAY = 24 * 60;

export async function seedChat({ orgId, worker, expert, admin }: SampleTeam) {
  const line = (from: SampleMember, minutesAgo: number, text: string) => ({
    from,
    minutesAgo,
    text,
  });
  await Promise.all([
    addConversation(orgId, [worker, expert], {
      lines: [
        line(worker, DAY + 42, 'The gearbox on line 2 is knocking again.'),
        line(expert, DAY + 40, 'Under load only, or at idle too?'),
        line(worker, DAY + 39, 'Only under load. The oil level is fine.'),
        line(expert, 14, 'The spare gear set came in this morning.'),
        line(
          expert,
          13,
          'Call me once the cover is off, and I will mark which gear comes out first.',
        ),
      ],
    }),
    addConversation(orgId, [admin, worker, expert], {
      title: 'Line 2 maintenance',
      lines: [
        line(
          admin,
          190,
          'Line 2 stops at 14:00 for the gearbox. Lock out first, please.',
        ),
        line(worker, 182, 'My lock is on the main isolator.'),
        line(expert, 95, 'The cover bolts take 24 Nm, tightened crosswise.'),
      ],
    }),
    addConversation(orgId, [admin, worker], {
      lines: [
        line(
          admin,
          3 * DAY + 20,
          'Could you record the belt change for the new starters?',
        ),
        line(worker, 3 * DAY, 'Yes, at the next stop.'),
      ],
    }),
  ]);
}
