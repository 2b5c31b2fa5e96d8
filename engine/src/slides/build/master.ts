// The master and its layouts hold the whole look, so that a deck can be restyled in PowerPoint.
import type { ColorRole, Frame, SlideTheme } from '@folio/contract/slides/themes';
import { BULLET_INDENT, ITEM_GAP } from './fit';
import { isTitle, type Layout, type Placeholder } from './layouts';
import {
  emu,
  fill,
  ornamentShape,
  paragraphXml,
  partXml,
  placeholderShape,
  shapeTree,
  type Shape,
} from './shapes';
import { colorMapXml } from './theme-part';

/** Masters and layouts are numbered from here on (ECMA-376 part 1, 19.7.16). */
export const MASTER_ID = 2 ** 31;

const FOOTER: Frame = [60, 502, 240, 24];
const NUMBER: Frame = [860, 502, 40, 24];
const LOGO_ROOM = { right: 846, middle: 514, width: 150, height: 34 };
const NUMBER_FIELD_ID = '{6F0A1C52-3B7D-4E19-9A64-0D2B8C5E7F31}';

export interface Design {
  theme: SlideTheme;
  footer: string;
}

export function logoFrame({ widthPx, heightPx }: { widthPx: number; heightPx: number }): Frame {
  const scale = Math.min(LOGO_ROOM.width / widthPx, LOGO_ROOM.height / heightPx);
  const [width, height] = [widthPx * scale, heightPx * scale];
  return [LOGO_ROOM.right - width, LOGO_ROOM.middle - height / 2, width, height];
}

/** The footer and the slide's number. With a `color` they get their place and look too. */
export function footerShapes(footer: string, number: string, color?: ColorRole): Shape[] {
  const own = (frame: Frame, align: string): Parameters<typeof placeholderShape>[0]['own'] =>
    color && {
      frame,
      anchor: 'ctr',
      levelStyle: `<a:lvl1pPr algn="${align}"><a:defRPr sz="1200">${fill(color)}</a:defRPr></a:lvl1pPr>`,
    };
  const field = `<a:p><a:fld id="${NUMBER_FIELD_ID}" type="slidenum"><a:t>${number}</a:t></a:fld></a:p>`;
  return [
    placeholderShape({ type: 'ftr', index: 11, paragraphs: paragraphXml(footer), own: own(FOOTER, 'l') }),
    placeholderShape({ type: 'sldNum', index: 12, paragraphs: field, own: own(NUMBER, 'r') }),
  ];
}

function levelStyle(theme: SlideTheme, placeholder: Placeholder, level = 1): string {
  const { points, color, isBold, isCentred, isList } = placeholder;
  const indent = isList ? emu(BULLET_INDENT) : 0;
  const marker = isList
    ? `<a:buClr><a:schemeClr val="${color === 'tx1' ? 'accent1' : color}"/></a:buClr><a:buFont typeface="Arial"/><a:buChar char="${theme.bullet}"/>`
    : '<a:buNone/>';
  return (
    `<a:lvl${level}pPr marL="${indent * level}" indent="${-indent}" algn="${isCentred ? 'ctr' : 'l'}">` +
    `<a:spcAft><a:spcPct val="${isList ? Math.round(ITEM_GAP * 100_000) : 0}"/></a:spcAft>${marker}` +
    `<a:defRPr sz="${(points - 2 * (level - 1)) * 100}" b="${isBold ? 1 : 0}">${fill(color)}` +
    `<a:latin typeface="${isTitle(placeholder) ? '+mj-lt' : '+mn-lt'}"/></a:defRPr></a:lvl${level}pPr>`
  );
}

function emptyPlaceholders({ theme, footer }: Design, { placeholders, isCover, type }: Layout): Shape[] {
  // The plain layout looks as the master's text styles say.
  const styleOf = (placeholder: Placeholder): string =>
    type === 'obj' ? '' : levelStyle(theme, placeholder);
  return [
    ...placeholders.map((placeholder, index) =>
      placeholderShape({
        type: placeholder.type,
        index,
        paragraphs: paragraphXml(isTitle(placeholder) ? 'Title' : 'Text'),
        own: { ...placeholder, levelStyle: styleOf(placeholder) },
      }),
    ),
    ...footerShapes(footer, '‹#›', isCover ? 'tx2' : 'tx1'),
  ];
}

const ground = (color: ColorRole): string => `<p:bg><p:bgPr>${fill(color)}<a:effectLst/></p:bgPr></p:bg>`;

/** `plain` is the layout of a title and bullets, whose look is the master's own. */
export function masterXml(design: Design, plain: Layout, logo: Shape[], layoutIds: string[]): string {
  const { theme } = design;
  const shapes = [
    ...theme.content.ornaments.map(ornamentShape),
    ...logo,
    ...emptyPlaceholders(design, plain),
  ];
  const layouts = layoutIds.map((id, index) => `<p:sldLayoutId id="${MASTER_ID + 1 + index}" r:id="${id}"/>`);
  const styles = plain.placeholders.map((placeholder) =>
    isTitle(placeholder)
      ? `<p:titleStyle>${levelStyle(theme, placeholder)}</p:titleStyle>`
      : `<p:bodyStyle>${[1, 2, 3, 4, 5].map((level) => levelStyle(theme, placeholder, level)).join('')}</p:bodyStyle>`,
  );
  return partXml(
    'p:sldMaster',
    `<p:cSld>${ground('bg1')}${shapeTree(shapes)}</p:cSld>${colorMapXml(theme)}` +
      `<p:sldLayoutIdLst>${layouts.join('')}</p:sldLayoutIdLst><p:hf hdr="0" dt="0"/><p:txStyles>${styles.join('')}</p:txStyles>`,
  );
}

export function layoutXml(design: Design, layout: Layout, logo: Shape[]): string {
  const { title, type, isCover } = layout;
  const ornaments = isCover ? design.theme.cover.ornaments.map(ornamentShape) : [];
  const shapes = shapeTree([...ornaments, ...logo, ...emptyPlaceholders(design, layout)]);
  return partXml(
    'p:sldLayout',
    `<p:cSld name="${title}">${isCover ? ground('bg2') : ''}${shapes}</p:cSld>`,
    ` type="${type}" showMasterSp="${isCover ? 0 : 1}" preserve="1"`,
  );
}
