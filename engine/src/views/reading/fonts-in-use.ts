import { BUNDLED_FACES } from '../../fonts/catalogue';
import { installFont } from '../../fonts/load';
import type { Assets } from '../../page/context';

const TEXT = 'p, .run';

/** Loads just the faces that the text in an element is set in. */
export async function installFontsOf(assets: Assets, element: Element): Promise<void> {
  const holders = [element, ...Array.from(element.querySelectorAll(TEXT))].filter(
    ({ firstChild }) => firstChild instanceof Text,
  );
  const faces = holders.flatMap((holder) => {
    const { fontFamily, fontWeight, fontStyle } = getComputedStyle(holder);
    const [isBold, isItalic] = [fontWeight === '700', fontStyle === 'italic'];
    return (
      BUNDLED_FACES.find(
        ({ family, bold, italic }) => fontFamily.includes(family) && bold === isBold && italic === isItalic,
      ) ?? []
    );
  });
  await Promise.all(Array.from(new Set(faces), (face) => installFont(assets, face)));
}

/** Goes on loading faces as text is added to an element or restyled in it. */
export function keepFontsInstalled(assets: Assets, element: Element): void {
  new MutationObserver((records) => {
    const changed = records.flatMap(({ type, target, addedNodes }) =>
      type === 'attributes' ? [target] : Array.from(addedNodes),
    );
    for (const node of new Set(changed)) {
      const holder = node instanceof Element ? node : node.parentElement;
      // The text stays readable in the system's font.
      if (holder) installFontsOf(assets, holder).catch(console.error);
    }
  }).observe(element, { subtree: true, childList: true, attributeFilter: ['style'] });
}
