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

/** Asks the platform to read an upright JPEG or PNG that the call has written to its output folder, and removes it. */
export const recognizeText: Question<{ path: string }, RecognizedLine[]> = { name: 'recognizeText' };
