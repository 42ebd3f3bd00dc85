// `npm run screenshots -- DIR [TOUR...] [SIZE...]` captures every screen and state, light and dark.
// The sizes are `phone` and `pc` unless others are named: `small` or `landscape`.
import path from 'node:path';
import { openBrowserBench } from '../bench/support/browser';
import { SetupProblem } from '../dev/stack/prerequisites';
import { fail, shutDown } from '../dev/stack/shutdown';
import { openApp, SCREENS } from './support/browser/app';
import { newTeam } from './support/people';
import { TOURS } from './support/tour';
import { createGuide, type Look } from './support/tour/guide';

async function main([folder, ...names]: string[]) {
  const known = Object.keys({ ...TOURS, ...SCREENS });
  if (!folder || names.some(name => !known.includes(name))) {
    throw new SetupProblem(
      `Name a folder, and then any of: ${known.join(', ')}`,
    );
  }
  function chosen(from: object, usual: string[]) {
    const named = names.filter(name => name in from);
    return named.length > 0 ? named : usual;
  }
  const looks = chosen(SCREENS, ['phone', 'pc']).flatMap(
    size =>
      [
        [size, 'light'],
        [size, 'dark'],
      ] as Look[],
  );
  const { browser } = await openBrowserBench();
  for (const tour of chosen(TOURS, Object.keys(TOURS))) {
    await TOURS[tour](
      createGuide({
        team: await newTeam(),
        open: options => openApp(browser, options),
        looks: () => looks,
        inspect: (page, title) =>
          page.screenshot({ path: path.join(folder, `${title}.png`) }),
      }),
    );
    await Promise.all(browser.contexts().map(context => context.close()));
    console.log(tour);
  }
  await shutDown(0);
}

main(process.argv.slice(2)).catch(fail);
