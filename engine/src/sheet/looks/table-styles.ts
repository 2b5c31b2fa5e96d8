import type { Address } from '../model/address';
import type { Table } from '../model/sheet';
import type { Border, Borders, StyleOverlay, Styles } from '../model/style';
import { tinted } from '../read/colors';

type TableStyle = Record<string, StyleOverlay | undefined>;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
/** Excel's gallery has each design in black and in the theme's six accents. */
const COLORS_PER_DESIGN = 7;
const FIRST_ACCENT = 4;
const BOLD: StyleOverlay = { font: { bold: true } };

const thin = (color: string): Border => ({ line: 'thin', color });
const grid = (color: string): Borders => ({
  left: thin(color),
  right: thin(color),
  top: thin(color),
  bottom: thin(color),
});
const banner = (fill: string): StyleOverlay => ({ fill, font: { bold: true, color: WHITE } });

/** A file only names a built-in style, so these are likenesses of the rows of Excel's gallery. */
const DESIGNS: Record<string, ((color: string) => TableStyle)[]> = {
  Light: [
    (color) => ({
      headerRow: { ...BOLD, borders: { bottom: thin(color) } },
      firstRowStripe: { fill: tinted(color, 0.8) },
    }),
    (color) => ({ headerRow: banner(color), wholeTable: { borders: { bottom: thin(color) } } }),
    (color) => ({
      headerRow: BOLD,
      wholeTable: { borders: grid(color) },
      firstRowStripe: { fill: tinted(color, 0.8) },
    }),
  ],
  Medium: [
    (color) => ({
      headerRow: banner(color),
      wholeTable: { borders: { bottom: thin(tinted(color, 0.4)) } },
      firstRowStripe: { fill: tinted(color, 0.8) },
    }),
    (color) => ({
      headerRow: banner(color),
      totalRow: banner(color),
      wholeTable: { fill: tinted(color, 0.8), borders: grid(WHITE) },
      firstRowStripe: { fill: tinted(color, 0.6) },
    }),
    (color) => ({ headerRow: banner(color), firstRowStripe: { fill: tinted(WHITE, -0.15) } }),
    (color) => ({
      headerRow: BOLD,
      wholeTable: { fill: tinted(color, 0.8), borders: grid(tinted(color, 0.4)) },
      firstRowStripe: { fill: tinted(color, 0.6) },
    }),
  ],
  Dark: [
    (color) => ({
      headerRow: banner(BLACK),
      wholeTable: { fill: color, font: { color: WHITE } },
      firstRowStripe: { fill: tinted(color, -0.25) },
    }),
    (color) => ({
      headerRow: banner(BLACK),
      wholeTable: { fill: tinted(color, 0.8) },
      firstRowStripe: { fill: tinted(color, 0.6) },
    }),
  ],
};

function builtInStyle(name: string, { palette }: Styles): TableStyle {
  const [, family = '', number] = /^TableStyle(Light|Medium|Dark)(\d+)$/.exec(name) ?? [];
  const place = Number(number) - 1;
  const design = DESIGNS[family]?.[Math.floor(place / COLORS_PER_DESIGN)];
  if (!design) return {};
  const accent = (place % COLORS_PER_DESIGN) - 1;
  const color = accent < 0 ? BLACK : (palette.theme[FIRST_ACCENT + accent] ?? BLACK);
  const totalRow = { ...BOLD, borders: { top: { line: 'double', color } } };
  return { totalRow, firstColumn: BOLD, lastColumn: BOLD, ...design(color) };
}

/** What a table's style lays under each of its cells, weakest first. */
export function tableOverlays(table: Table, styles: Styles): (at: Address) => StyleOverlay[] {
  const { area, style: options } = table;
  if (!options) return () => [];
  const style = styles.tableStyles.get(options.name) ?? builtInStyle(options.name, styles);
  const firstRow = area.top + table.headerRows;
  return ({ row, column }) => {
    const isHeader = row < firstRow;
    const isTotal = row > area.bottom - table.totalsRows;
    const stripe = (row - firstRow) % 2 === 0 ? style.firstRowStripe : style.secondRowStripe;
    return [
      style.wholeTable,
      options.hasStripes && !isHeader && !isTotal && stripe,
      options.marksLastColumn && column === area.right && style.lastColumn,
      options.marksFirstColumn && column === area.left && style.firstColumn,
      isHeader && style.headerRow,
      isTotal && style.totalRow,
    ].flatMap((overlay) => overlay || []);
  };
}
