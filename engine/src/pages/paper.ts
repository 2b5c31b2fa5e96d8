import type { Size } from './source';

export const A4: Size = { width: 595.28, height: 841.89 };

export const sideways = ({ width, height }: Size): Size => ({ width: height, height: width });
