// Rules that refer to other sheets stand in the sheet's extension list, with their areas as an element.
import { attribute, child, childElements, localName, type XmlElement } from '../../ooxml/xml';
import { parseAreas, type Area } from '../model/address';
import type { FormatRule, Validation } from '../model/setup';
import type { Styles } from '../model/style';
import { descendants, flag, numberOf } from './attributes';
import { readColor } from './colors';
import { unescapeText } from './strings';
import { readOverlay } from './styles';

function areasOf(element: XmlElement): Area[] {
  return parseAreas(attribute(element, 'sqref') ?? child(element, 'sqref')?.text);
}

export function readFormatRules(root: XmlElement, styles: Styles): FormatRule[] {
  return descendants(root, 'conditionalFormatting')
    .flatMap((group) =>
      childElements(group, 'cfRule')
        // One without a priority only adds details to a data bar.
        .filter((rule) => attribute(rule, 'priority') !== undefined)
        .map((rule) => readFormatRule(rule, areasOf(group), styles)),
    )
    .sort((a, b) => a.priority - b.priority);
}

function readFormatRule(rule: XmlElement, areas: Area[], { overlays, palette }: Styles): FormatRule {
  const type = attribute(rule, 'type') ?? '';
  const scale = child(rule, type);
  const ownOverlay = child(rule, 'dxf');
  return {
    areas,
    type,
    priority: numberOf(rule, 'priority') ?? 0,
    stopsIfTrue: flag(rule, 'stopIfTrue'),
    operator: attribute(rule, 'operator') ?? 'equal',
    formulas: childElements(rule)
      .filter((element) => ['formula', 'f'].includes(localName(element)))
      .map((element) => element.text),
    overlay: ownOverlay ? readOverlay(ownOverlay, palette) : overlays[numberOf(rule, 'dxfId') ?? -1],
    rank: numberOf(rule, 'rank') ?? 10,
    isPercent: flag(rule, 'percent'),
    isLowEnd: flag(rule, 'bottom') || !flag(rule, 'aboveAverage', true),
    thresholds: childElements(scale, 'cfvo').map((point) => ({
      type: attribute(point, 'type') ?? 'num',
      formula: attribute(point, 'val') ?? point.text,
      isInclusive: flag(point, 'gte', true),
    })),
    colors: childElements(scale).flatMap((element) => readColor(element, palette) ?? []),
    iconSet: attribute(scale, 'iconSet') ?? '3TrafficLights1',
    isReversed: flag(scale, 'reverse'),
    hidesValue: !flag(scale, 'showValue', true),
  };
}

export function readValidations(root: XmlElement): Validation[] {
  return descendants(root, 'dataValidation').map((element) => ({
    areas: areasOf(element),
    type: attribute(element, 'type') ?? 'none',
    operator: attribute(element, 'operator') ?? 'between',
    formulas: ['formula1', 'formula2'].flatMap((name) => child(element, name)?.text.trim() || []),
    refusesOthers:
      flag(element, 'showErrorMessage') && (attribute(element, 'errorStyle') ?? 'stop') === 'stop',
    message: unescapeText(attribute(element, 'error') ?? ''),
  }));
}
