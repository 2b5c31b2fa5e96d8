import type { Question } from './define';

/** In the picture's pixels, from its top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RecognizedWord {
  text: string;
  box: Box;
}

export interface RecognizedLine {
  words: RecognizedWord[];
}

/** Asks the platform to read an upright JPEG. It travels in base64, since it may show a page of a protected file. */
export const recognizeText: Question<{ jpeg: string }, RecognizedLine[]> = { name: 'recognizeText' };
