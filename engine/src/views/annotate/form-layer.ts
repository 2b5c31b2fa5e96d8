import { installFont } from '../../fonts/load';
import type { Assets } from '../../page/context';
import type { Edits } from '../../pdf/annotate/marks';
import { grown } from '../../pdf/drawing/matrix';
import { parseFont } from '../../pdf/drawing/typeface';
import { fieldShapes } from '../../pdf/forms/field-shapes';
import { canBeFilled, isToggle, type Field, type Widget } from '../../pdf/forms/fields';
import { styleOf } from '../../pdf/forms/widget-style';
import { svgElement, svgOf } from './svg';

/** A field at one of its places. */
export interface FieldPlace {
  field: Field;
  widget: Widget;
}

/** The fields that the user can fill in, as they show over the pages' pictures. */
export class FormLayer {
  readonly places: FieldPlace[];
  private readonly drawn = new Map<Widget, { value: string[]; element: SVGElement }>();

  constructor(
    private readonly assets: Assets,
    fields: Field[],
  ) {
    this.places = fields.flatMap((field) =>
      field.widgets.filter(canBeFilled).map((widget) => ({ field, widget })),
    );
  }

  /** The nearest place of the field after or before this one. */
  neighbourOf({ field }: FieldPlace, step: 1 | -1): FieldPlace | undefined {
    const places = step === 1 ? this.places : this.places.toReversed();
    return places[places.findLastIndex((place) => place.field === field) + 1];
  }

  placesOn(page: number): FieldPlace[] {
    return this.places.filter(({ widget }) => widget.page === page);
  }

  async elementsOf(page: number, values: Edits['values'], focused: Field | undefined): Promise<SVGElement[]> {
    const valueByName = new Map(values);
    const elements: SVGElement[] = [];
    for (const { field, widget } of this.placesOn(page)) {
      const value = valueByName.get(field.facts.name);
      if (value) elements.push(await this.showing(field, widget, value));
      elements.push(
        svgElement('rect', {
          ...widget.box,
          class: `annotate-field${field === focused ? ' is-focused' : ''}`,
        }),
      );
    }
    return elements;
  }

  private async showing({ facts }: Field, widget: Widget, value: string[]): Promise<SVGElement> {
    const drawn = this.drawn.get(widget);
    if (drawn?.value === value) return drawn.element;

    await installFont(this.assets, parseFont(styleOf(widget).font(1)).face);
    const shapes = await fieldShapes(this.assets, facts, widget, value);
    const pictureShowsOldValue = isToggle(facts)
      ? facts.value.includes(widget.onValue)
      : facts.value.length > 0;
    if (pictureShowsOldValue)
      shapes.unshift({ kind: 'box', box: grown({ x: 0, y: 0, ...widget.size }, -0.5), color: 'white' });
    const element = svgElement(
      'g',
      { transform: `matrix(${widget.toPage.join(' ')})` },
      ...shapes.map(svgOf),
    );
    this.drawn.set(widget, { value, element });
    return element;
  }
}
