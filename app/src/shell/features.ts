import { annotate } from '../features/annotate';
import { appLock } from '../features/app-lock';
import { archive } from '../features/archive';
import { convert } from '../features/convert';
import { diagram } from '../features/diagram';
import { finalCheck } from '../features/final-check';
import { idCopy } from '../features/id-copy';
import { library } from '../features/library';
import { polish } from '../features/polish';
import { print } from '../features/print';
import { scanner } from '../features/scanner';
import { settings } from '../features/settings';
import { sheetEditor } from '../features/sheet-editor';
import { slides } from '../features/slides';
import { subscription } from '../features/subscription';
import { tools } from '../features/tools';
import { translate } from '../features/translate';
import { viewer } from '../features/viewer';
import { wordEditor } from '../features/word-editor';
import type { Feature } from './feature';

/** Their actions and their sections of Settings come in this order. */
export const FEATURES: Feature[] = [
  // Keeping documents safe
  appLock,
  archive,
  // Reading
  library,
  viewer,
  print,
  // Editing
  wordEditor,
  sheetEditor,
  annotate,
  // Scanning and tools
  convert,
  tools,
  scanner,
  idCopy,
  // Translation and AI
  polish,
  finalCheck,
  translate,
  diagram,
  slides,
  // The app itself
  subscription,
  settings,
];
