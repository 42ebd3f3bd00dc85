import { LOGINS, SAMPLE_ORGANISATION } from '../logins';
import { seedChat } from './chat';
import { seedGallery } from './gallery';
import { addMember, addOrganisation } from './people';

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
  const team = { orgId, worker, expert, admin };
  await seedGallery(team);
  await seedChat(team);
  return team;
}
