// `npm run screenshots -- DIR [TOUR...]` captures every screen at phone and PC size, light and dark.
import path from 'node:path';
import { openBrowserBench } from '../bench/support/browser';
import { SetupProblem } from '../dev/stack/prerequisites';
import { fail, shutDown } from '../dev/stack/shutdown';
import { openApp } from './support/browser/app';
import { newTeam } from './support/people';
import { TOURS } from './support/tour';
import { inLooks, LOOKS } from './support/tour/look';

async function main([folder, ...chosen]: string[]) {
  if (!folder) {
    throw new SetupProblem('Name a folder: npm run screenshots -- DIR');
  }
  const { browser } = await openBrowserBench();
  for (const tour of chosen.length > 0 ? chosen : Object.keys(TOURS)) {
    await TOURS[tour]({
      team: await newTeam(),
      open: options => openApp(browser, options),
      async stop(page, name, shows) {
        await inLooks(page, shows, LOOKS, look =>
          page.screenshot({ path: path.join(folder, `${name}.${look}.png`) }),
        );
        console.log(name);
      },
    });
    await Promise.all(browser.contexts().map(context => context.close()));
  }
  await shutDown(0);
}

main(process.argv.slice(2)).catch(fail);
