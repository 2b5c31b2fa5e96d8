import type { Size } from './source';

export const A4: Size = { width: 595.28, height: 841.89 };
