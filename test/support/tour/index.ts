// A walk through every screen and state, for screenshots and for the accessibility test.
import { administration } from './administration';
import { hosting, inCall, selfAssistance } from './call';
import { chat } from './chat';
import { gallery } from './gallery';
import { guest } from './guest';
import { home } from './home';
import { longNames } from './longNames';
import { manuals } from './manuals';
import { signedOut } from './signedOut';

export const TOURS = {
  signedOut,
  guest,
  home,
  gallery,
  chat,
  manuals,
  administration,
  hosting,
  inCall,
  selfAssistance,
  longNames,
};
