import { contains, type Address } from '../model/address';
import { styleIndexAt, type Sheet } from '../model/sheet';
import type { CellStyle, StyleOverlay, Styles } from '../model/style';
import type { Look } from '../paint/scene';
import { tableOverlays } from './table-styles';

export function withOverlay(look: Look, overlay: StyleOverlay): Look {
  return {
    ...look,
    font: { ...look.font, ...overlay.font, name: look.font.name, size: look.font.size },
    fill: overlay.fill ?? look.fill,
    borders: { ...look.borders, ...overlay.borders },
    numberFormat: overlay.numberFormat ?? look.numberFormat,
  };
}

/** Each cell's own style, over that of its table. */
export function plainLooks(sheet: Sheet, styles: Styles): (at: Address) => Look {
  const tables = sheet.attachments.tables.map((table) => ({
    area: table.area,
    overlaysAt: tableOverlays(table, styles),
  }));
  return (at) => {
    const own = styles.at(styleIndexAt(sheet, at));
    const overlays = tables.find(({ area }) => contains(area, at))?.overlaysAt(at);
    return overlays ? [...overlays, choicesIn(own, styles.at(0))].reduce(withOverlay, own) : own;
  };
}

/** What a cell's style has that the workbook's normal one has not. */
function choicesIn({ font, fill, borders }: CellStyle, normal: CellStyle): StyleOverlay {
  const color = font.color === normal.font.color ? {} : { color: font.color };
  return { fill, borders, font: font.bold ? { ...color, bold: true } : color };
}
