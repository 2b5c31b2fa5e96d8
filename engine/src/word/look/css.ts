// Word's formats as CSS. Each level sets only what it says itself and inherits the rest, so the page's
// nesting of document, cell, paragraph and run gives Word's own order of precedence.
import { HIGHLIGHTS } from '@folio/contract/engine/word-editor';
import { substituteFor, type Family } from '../../fonts/catalogue';
import { isOn, isTrue, pointsOf, type Attributes, type Format } from '../format';
import { brightnessOf, type Theme } from './theme';

export type Declarations = Record<string, string | undefined>;

export const HALF_POINTS = 2;
const EIGHTH_POINTS = 8;
const SINGLE_LINE_HEIGHT = 1.25;
const AUTO_SPACING_POINTS = 14;

const SYSTEM_FONTS: Partial<Record<Family, string>> = {
  Tinos: 'serif',
  Caladea: 'serif',
  Cousine: 'monospace',
};
const ALIGNMENTS: Record<string, string> = {
  center: 'center',
  right: 'end',
  end: 'end',
  both: 'justify',
  distribute: 'justify',
};
const LINE_STYLES: Record<string, string> = {
  double: 'double',
  dotted: 'dotted',
  dashed: 'dashed',
  dash: 'dashed',
  dashSmallGap: 'dashed',
};

export function cssText(declarations: Declarations): string {
  return Object.entries(declarations)
    .map(([name, value]) => (value === undefined ? '' : `${name}:${value};`))
    .join('');
}

/** A length that follows the reader's zoom and text size. */
export function scaled(points: number | undefined): string | undefined {
  return points === undefined ? undefined : `calc(${points}*var(--pt))`;
}

export function highlightColor(highlight: Attributes | undefined): string | undefined {
  return Object.entries(HIGHLIGHTS).find(([name]) => name === highlight?.val)?.[1];
}

function fontStack(family: Family): string {
  return `'${family}',${SYSTEM_FONTS[family] ?? 'sans-serif'}`;
}

function either(property: Attributes | undefined, on: string, off: string): string | undefined {
  return property && (isOn(property) ? on : off);
}

function ink(theme: Theme, color: Attributes): string {
  const chosen = theme.textColor(color) ?? 'initial';
  return chosen === '#FFFFFF' ? 'var(--white-ink)' : chosen;
}

/** Automatic text turns white on a dark ground. */
export function groundCss(color: string | undefined): Declarations {
  if (color === undefined) return {};
  const brightness = brightnessOf(color);
  return {
    'background-color': color,
    '--automatic-ink': brightness < 0.4 ? 'white' : 'black',
    '--white-ink': brightness < 0.9 ? 'white' : undefined,
  };
}

export function borderCss(theme: Theme, border: Attributes | undefined): string | undefined {
  if (!border || border.val === 'nil' || border.val === 'none') return undefined;
  const style = LINE_STYLES[border.val ?? ''] ?? 'solid';
  const widthPx = Math.max(style === 'double' ? 3 : 1, Math.round(pointsOf(border.sz, EIGHTH_POINTS) ?? 0));
  return `${widthPx}px ${style} ${theme.textColor({ ...border, val: border.color }) ?? 'black'}`;
}

/** What the text inside an element inherits. */
export function textCss(theme: Theme, format: Format): Declarations {
  const font = theme.font(format.rFonts);
  const isComplexScript = isOn(format.rtl);
  const pick = (name: string): Attributes | undefined =>
    (isComplexScript && format[`${name}Cs`]) || format[name];
  return {
    'font-family': font && fontStack(substituteFor(font)),
    '--size': scaled(pointsOf(pick('sz')?.val, HALF_POINTS)),
    'font-weight': either(pick('b'), '700', '400'),
    'font-style': either(pick('i'), 'italic', 'normal'),
    'text-transform': either(format.caps, 'uppercase', 'none'),
    'font-variant-caps': either(format.smallCaps, 'small-caps', 'normal'),
    '--ink': format.color && ink(theme, format.color),
    '--underline': either(format.u, 'underline', 'initial'),
    '--line-style': format.u && (LINE_STYLES[format.u.val ?? ''] ?? 'solid'),
    '--strike': either(isOn(format.dstrike) ? format.dstrike : format.strike, 'line-through', 'initial'),
  };
}

export function runCss(theme: Theme, format: Format): Declarations {
  const shift = { superscript: 'super', subscript: 'sub' }[format.vertAlign?.val ?? ''];
  return {
    ...textCss(theme, format),
    ...groundCss(highlightColor(format.highlight) ?? (format.shd && theme.shading(format.shd))),
    ...(shift && { 'vertical-align': shift, '--shrink': '0.7', 'line-height': '0' }),
    'letter-spacing': scaled(pointsOf(format.spacing?.val)),
    border: borderCss(theme, format.bdr),
    display: isOn(format.vanish) ? 'var(--hidden-text)' : undefined,
    opacity: isOn(format.vanish) ? '0.55' : undefined,
  };
}

function lineHeight({ line, lineRule = 'auto' }: Attributes): string | undefined {
  const points = pointsOf(line);
  if (points === undefined) return undefined;
  // A fixed height is meant for one size of type, and would cut off a picture or a line that wraps larger.
  if (lineRule !== 'auto') return String(SINGLE_LINE_HEIGHT);
  return String(Math.max(1, (points / 12) * SINGLE_LINE_HEIGHT));
}

/** What the paragraphs inside an element inherit. */
export function flowCss({ jc, spacing = {}, ind = {} }: Format): Declarations {
  const hanging = pointsOf(ind.hanging);
  return {
    'text-align': jc && (ALIGNMENTS[jc.val ?? ''] ?? 'start'),
    'line-height': lineHeight(spacing),
    '--before': scaled(isTrue(spacing.beforeAutospacing) ? AUTO_SPACING_POINTS : pointsOf(spacing.before)),
    '--after': scaled(isTrue(spacing.afterAutospacing) ? AUTO_SPACING_POINTS : pointsOf(spacing.after)),
    '--start': scaled(pointsOf(ind.left ?? ind.start)),
    '--end': scaled(pointsOf(ind.right ?? ind.end)),
    '--first': scaled(hanging === undefined ? pointsOf(ind.firstLine) : -hanging),
  };
}

export function paragraphCss(theme: Theme, format: Format): Declarations {
  const borders = ['top', 'bottom', 'left', 'right'].map(
    (side) => [`border-${side}`, borderCss(theme, format[`pBdr.${side}`])] as const,
  );
  return {
    ...flowCss(format),
    ...groundCss(format.shd && theme.shading(format.shd)),
    ...Object.fromEntries(borders),
    direction: either(format.bidi, 'rtl', 'ltr'),
  };
}
