import { DOMAINS, sendBadPayloads } from '../support/payloads';
import { newTeam, signedIn } from '../support/people';

test.each(DOMAINS)(
  '%s refuses malformed and oversized input cleanly',
  async domain => {
    const { sent, unclean } = await sendBadPayloads(
      await signedIn((await newTeam()).admin),
      domain,
      1,
    );
    expect(sent).toBeGreaterThan(0);
    expect(unclean).toEqual([]);
  },
);
