import { IDENTITY, type Matrix } from '../../drawing/matrix';
import type { Box } from '../boxes';
import { describeFont, type PageFont } from './fonts';

/** The part of PDF's graphics state (ISO 32000, 8.4 and 9.3) that decides where marks land and how they look. */
export interface GraphicsState {
  toPage: Matrix;
  clip: Box;
  fillColor: string;
  strokeColor: string;
  fillOpacity: number;
  font: PageFont;
  fontSize: number;
  lineMatrix: Matrix;
  /** How far the text has advanced from the start of its line. */
  pen: number;
  leading: number;
  characterSpacing: number;
  wordSpacing: number;
  stretch: number;
  rise: number;
  renderingMode: number;
}

export function initialState(toPage: Matrix, clip: Box): GraphicsState {
  return {
    toPage,
    clip,
    fillColor: '#000000',
    strokeColor: '#000000',
    fillOpacity: 1,
    font: describeFont({}),
    fontSize: 0,
    lineMatrix: IDENTITY,
    pen: 0,
    leading: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    stretch: 1,
    rise: 0,
    renderingMode: 0,
  };
}
