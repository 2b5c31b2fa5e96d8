import { BUNDLED_FACES, type Face } from '../../fonts/catalogue';
import { fontBytes, installFont } from '../../fonts/load';
import type { Assets } from '../../page/context';

function faceOf(run: Element): Face[] {
  const { fontFamily, fontWeight, fontStyle } = getComputedStyle(run);
  const [isBold, isItalic] = [fontWeight === '700', fontStyle === 'italic'];
  return BUNDLED_FACES.filter(
    ({ family, bold, italic }) => fontFamily.includes(family) && bold === isBold && italic === isItalic,
  );
}

/** Loads just the faces that the text in an element is set in, and adds them together so that it reflows once. */
export async function installFontsOf(assets: Assets, element: Element): Promise<void> {
  const runs = element.matches('.run') ? [element] : Array.from(element.querySelectorAll('.run'));
  const faces = [...new Set(runs.flatMap(faceOf))];
  await Promise.all(faces.map((face) => fontBytes(assets, face)));
  await Promise.all(faces.map((face) => installFont(assets, face)));
}

/** Loads faces as text is shown, added or restyled. Until one is there, the text is in a like font of the system. */
export function keepFontsInstalled(assets: Assets, sheet: Element): void {
  const afterPainting = (element: Element): void =>
    void requestAnimationFrame(() =>
      setTimeout(() => void installFontsOf(assets, element).catch(console.error)),
    );

  afterPainting(sheet);
  new MutationObserver((records) => {
    const changed = records.flatMap(({ type, target, addedNodes }) =>
      type === 'attributes' ? [target] : Array.from(addedNodes),
    );
    const elements = changed.filter((node) => node instanceof Element);
    if (elements[0]) afterPainting(elements.length === 1 ? elements[0] : sheet);
  }).observe(sheet, { subtree: true, childList: true, attributeFilter: ['style'] });
}
