import { clamp } from '@folio/contract/clamp';
import { element } from '../../sheet/write/markup';

type Attributes = Record<string, string | number | undefined>;
type Child = string | false | undefined;

/** A WordprocessingML element. Attributes and children without a value are left out. */
export function w(name: string, attributes: Attributes = {}, ...children: Child[]): string {
  const prefixed = Object.fromEntries(
    Object.entries(attributes).map(([key, value]) => [key.includes(':') ? key : `w:${key}`, value]),
  );
  return element(`w:${name}`, prefixed, children.filter(Boolean).join(''));
}

/** Word takes no length above 22 inches. */
const MAX_TWIPS = 31_680;

export const twips = (points: number): number => clamp(Math.round(20 * points), -MAX_TWIPS, MAX_TWIPS);
export const hex = (color: string): string => color.slice(1, 7).toUpperCase();
export const shading = (fill: string | undefined): Child =>
  fill && w('shd', { val: 'clear', color: 'auto', fill: hex(fill) });
export const border = (side: string, color: string | undefined): Child =>
  color && w(side, { val: 'single', sz: 4, space: 0, color: hex(color) });
