import { LOGINS, SAMPLE_ORGANISATION } from '../logins';
import { seedChat } from './chat';
import { seedGallery } from './gallery';
import { seedManuals } from './manuals';
import { addMember, addOrganisation, type SampleTeam } from './people';
import { seedUsage } from './usage';

/** Fills an empty stack with the sample organisation. */
export async function seedSample() {
  const orgId = await addOrganisation(
    SAMPLE_ORGANISATION.name,
    SAMPLE_ORGANISATION.id,
  );
  const [worker, expert, admin] = await Promise.all(
    [LOGINS.worker, LOGINS.expert, LOGINS.admin].map(login =>
      addMember(orgId, login),
    ),
  );
  await seedContent({ orgId, worker, expert, admin });
}

export async function seedContent(team: SampleTeam) {
  await seedGallery(team);
  await seedChat(team);
  await seedManuals(team);
  await seedUsage(team);
}
