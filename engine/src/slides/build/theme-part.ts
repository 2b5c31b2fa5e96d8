import type { SlideTheme } from '@folio/contract/slides/themes';
import { fill, partXml } from './shapes';

/** For charts and shapes that the user adds later. */
const FURTHER_COLORS = { accent3: '3E8E7E', accent4: 'D9822B', accent5: '7A5EA8', accent6: '7F8791' };

/** A theme stores a dark and a light colour twice over, and the master says which of each pair is the ground. */
function slotsOf({ colors }: SlideTheme, pair: 1 | 2): { dark: string; light: string; mapping: string } {
  const [ground, text] = [colors[`bg${pair}`], colors[`tx${pair}`]];
  const green = (color: string): number => parseInt(color.slice(2, 4), 16);
  return green(ground) < green(text)
    ? { dark: ground, light: text, mapping: `bg${pair}="dk${pair}" tx${pair}="lt${pair}"` }
    : { dark: text, light: ground, mapping: `bg${pair}="lt${pair}" tx${pair}="dk${pair}"` };
}

function accentsOf({ colors: { accent1, accent2 } }: SlideTheme): Record<string, string> {
  return { accent1, accent2, ...FURTHER_COLORS, hlink: accent1, folHlink: accent1 };
}

export function colorMapXml(theme: SlideTheme): string {
  const accents = Object.keys(accentsOf(theme)).map((name) => `${name}="${name}"`);
  return `<p:clrMap ${slotsOf(theme, 1).mapping} ${slotsOf(theme, 2).mapping} ${accents.join(' ')}/>`;
}

export function themeXml(name: string, theme: SlideTheme): string {
  const [first, second] = [slotsOf(theme, 1), slotsOf(theme, 2)];
  const colors = Object.entries({
    dk1: first.dark,
    lt1: first.light,
    dk2: second.dark,
    lt2: second.light,
    ...accentsOf(theme),
  }).map(([slot, color]) => `<a:${slot}><a:srgbClr val="${color}"/></a:${slot}>`);
  const font = (family: string): string =>
    `<a:latin typeface="${family}"/><a:ea typeface=""/><a:cs typeface=""/>`;
  const threeOf = (list: string, style: string): string => `<a:${list}>${style.repeat(3)}</a:${list}>`;
  const elements = [
    `<a:clrScheme name="${name}">${colors.join('')}</a:clrScheme>`,
    `<a:fontScheme name="${name}"><a:majorFont>${font(theme.fonts.heading)}</a:majorFont>`,
    `<a:minorFont>${font(theme.fonts.body)}</a:minorFont></a:fontScheme>`,
    `<a:fmtScheme name="${name}">`,
    threeOf('fillStyleLst', fill('phClr')),
    threeOf('lnStyleLst', `<a:ln w="12700">${fill('phClr')}</a:ln>`),
    threeOf('effectStyleLst', '<a:effectStyle><a:effectLst/></a:effectStyle>'),
    threeOf('bgFillStyleLst', fill('phClr')),
    '</a:fmtScheme>',
  ];
  return partXml('a:theme', `<a:themeElements>${elements.join('')}</a:themeElements>`, ` name="${name}"`);
}
