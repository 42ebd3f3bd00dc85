// `npm run check:phone`: all that can be shown about the phone projects without Apple's or Google's SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';
import { checkNativeSources } from './nativeSources';
import { checkReleases } from './releases';
import { OUTPUT } from './tools';

const GROUPS = {
  android: checkAndroidProject,
  ios: checkIosProject,
  native: checkNativeSources,
  releases: checkReleases,
};

async function main(chosen: string[]) {
  rmSync(OUTPUT, { recursive: true, force: true });
  mkdirSync(OUTPUT, { recursive: true });
  for (const name of chosen.length > 0 ? chosen : Object.keys(GROUPS)) {
    await GROUPS[name]();
  }
}

void main(process.argv.slice(2));
