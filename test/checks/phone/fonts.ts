import { TYPE } from '../../../src/constants/theme';
import { filesIn } from './tools';

const weights = [...new Set(Object.values(TYPE).map(face => face.fontWeight))];

/** The font file for each weight that the theme uses, lightest first. */
export const FONT_FILES = filesIn(
  'node_modules/@expo-google-fonts/inter',
  new RegExp(`_(${weights.join('|')})[A-Za-z]+\\.ttf$`),
).sort();
