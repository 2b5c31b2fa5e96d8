import { drawAppearance } from '../annotate/shapes';
import type { Embedder } from '../drawing/embedder';
import { Dict, textString, type PdfValue, type Stream } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { fieldShapes } from './field-shapes';
import { isToggle, OFF, readFields, type Field, type Widget } from './fields';

/**
 * Gives fields new values, by name, and appearances with embedded fonts. A form that left all drawing to the
 * reader is drawn here in full, because readers would redraw it in fonts that lack letters like Ş and Ł.
 */
export async function fillForm(embedder: Embedder, pdf: Pdf, values: Map<string, string[]>): Promise<void> {
  const form = pdf.catalog.dict('AcroForm');
  const isLeftToReader = form?.get('NeedAppearances') === true;
  for (const field of readFields(pdf)) {
    const value = values.get(field.facts.name);
    if (value) store(field, value);
    for (const widget of field.widgets) {
      const needsDrawing = value !== undefined || isLeftToReader || !widget.annotation.get('AP');
      if (needsDrawing) await draw(embedder, field, widget, value ?? field.facts.value);
    }
  }
  // Acrobat would show the XFA twin of the form, which still has the old values.
  form?.remove('NeedAppearances', 'XFA');
}

function store({ facts, holders, widgets }: Field, value: string[]): void {
  const chosen = facts.options.flatMap((option, index) => (value.includes(option.value) ? index : []));
  for (const { annotation } of widgets) annotation.remove('V');
  for (const holder of holders) {
    holder.assign({
      V: isToggle(facts) ? (value[0] ?? OFF) : storedText(value),
      I: facts.takesSeveral ? chosen : undefined,
      RV: undefined,
    });
  }
}

function storedText(value: string[]): PdfValue {
  return value.length > 1 ? value.map(textString) : textString(value[0] ?? '');
}

async function draw(embedder: Embedder, { facts }: Field, widget: Widget, value: string[]): Promise<void> {
  const { annotation, onValue, size, degrees } = widget;
  const showing = async (shown: string[]): Promise<Stream> =>
    drawAppearance(
      embedder,
      await fieldShapes(embedder.assets, facts, widget, shown),
      { x: 0, y: 0, ...size },
      degrees,
    );

  if (!isToggle(facts)) {
    annotation.set('AP', new Dict({ N: await showing(value) }));
    return;
  }
  annotation.set('AS', value.includes(onValue) ? onValue : OFF);
  if (annotation.dict('AP')?.dict('N')?.stream(onValue)) return;
  annotation.set(
    'AP',
    new Dict({ N: new Dict({ [onValue]: await showing([onValue]), [OFF]: await showing([]) }) }),
  );
}
