import AxeBuilder from '@axe-core/playwright';
import { addPastCall } from '../../dev/sample/pastCalls';
import { button, openTab } from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { TOURS } from '../support/tour';
import { inLooks, LOOKS } from '../support/tour/look';

for (const [name, tour] of Object.entries(TOURS)) {
  test(`release: no serious axe violation or console error on the ${name} tour`, async ({
    open,
    team,
  }) => {
    test.slow();
    const found = [];
    let stops = 0;
    await tour({
      open,
      team,
      // The stops take the sizes and themes in turn.
      stop: (page, screen, shows) =>
        inLooks(page, shows, [LOOKS[stops++ % LOOKS.length]], async look => {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'] })
            .analyze();
          for (const { id, nodes } of violations.filter(({ impact }) =>
            ['serious', 'critical'].includes(impact),
          )) {
            found.push(
              `${screen} (${look}) ${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
            );
          }
        }),
    });
    expect(found).toEqual([]);
  });
}

test('release: Back retraces the way, and a reload stays on each screen', async ({
  open,
  team,
}) => {
  await addPastCall({
    title: 'Crusher belt',
    hoursAgo: 1,
    minutes: 5,
    members: [team.admin],
  });
  const page = await open({ as: team.admin });
  const expectScreen = (name: string) =>
    expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  const ways = {
    'Crusher belt': () => button(page, /^Crusher belt/).click(),
    ...Object.fromEntries(
      ['Chat', 'Gallery', 'Manuals', 'Profile'].map(tab => [
        tab,
        () => openTab(page, tab),
      ]),
    ),
  };
  for (const [screen, go] of Object.entries(ways)) {
    await go();
    await expect(page).not.toHaveURL('/');
    await page.reload();
    await expectScreen(screen);
    await page.goBack();
    await expectScreen('Calls');
  }
});
