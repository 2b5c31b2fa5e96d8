import type { Appearance } from '@folio/contract/engine/surface';
import styles from './surface.css';

/** Fired on the window for canvases, which CSS does not recolour. */
export const RESTYLED = 'restyled';

export function addStyles(css: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
}

/** Adds a `div` of this class to `parent`. */
export function addBox(parent: HTMLElement, className: string): HTMLDivElement {
  return parent.appendChild(Object.assign(document.createElement('div'), { className }));
}

/** Gives the page the app's colours and text size, as CSS variables named like their tokens. */
export function applyAppearance({ colors, isDark, fontScale, language }: Appearance): void {
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(colors)) style.setProperty(`--${name}`, value);
  style.setProperty('--fontScale', String(fontScale));
  style.colorScheme = isDark ? 'dark' : 'light';
  document.documentElement.lang = language;
  dispatchEvent(new Event(RESTYLED));
}

/** Returns an empty element that fills the page. */
export function createSurface(appearance: Appearance): HTMLElement {
  applyAppearance(appearance);
  addStyles(styles);
  return addBox(document.body, 'surface');
}
