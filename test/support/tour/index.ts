// A walk through every screen and state, for screenshots and for the accessibility test.
import type { App, AppOptions } from '../browser/app';
import type { newTeam } from '../people';
import { inCall, selfAssistance } from './call';
import { administration, library } from './member';
import { signedOut } from './signedOut';

export interface Guide {
  open(options?: AppOptions): Promise<App>;
  team: Awaited<ReturnType<typeof newTeam>>;
  /** Called at each stop, once the given text shows. It must leave the page at a phone's size. */
  stop(page: App, name: string, shows: string | RegExp): Promise<void>;
}

export const TOURS = {
  signedOut,
  library,
  administration,
  inCall,
  selfAssistance,
};
