import { faceAssetName, substituteFor, type Face } from '../../fonts/catalogue';
import { installFont } from '../../fonts/load';
import type { Assets } from '../../page/context';
import { createCanvas, paperOf } from '../../pages/canvas';
import { forEachCell, type Sheet } from '../model/sheet';
import type { Font, Styles } from '../model/style';
import { sceneOf, type OpenWorkbook } from '../open';
import { measureWith } from '../paint/pen';
import type { Scene } from '../paint/scene';

/** The bundled faces that painting a sheet may use. */
function facesOf(sheet: Sheet, styles: Styles): Face[] {
  const styleIndexes = new Set([0]);
  const changes = new Set<Partial<Font>>([{}]);
  forEachCell(sheet, ({ value, style, runs }) => {
    if (value !== null) styleIndexes.add(style);
    runs?.forEach((run) => changes.add(styles.runFont(run.properties)));
  });
  if (sheet.attachments.tables.length > 0) changes.add({ bold: true });
  for (const { overlay } of sheet.setup.formatRules) changes.add(overlay?.font ?? {});
  for (const { content } of sheet.attachments.drawings) {
    if (content.kind === 'shape') content.text.forEach((run) => changes.add(run.font));
  }

  const faces = new Map<string, Face>();
  for (const index of styleIndexes) {
    for (const change of changes) {
      const { name, bold, italic } = { ...styles.at(index).font, ...change };
      const face = { family: substituteFor(name), bold, italic };
      faces.set(faceAssetName(face), face);
    }
  }
  return [...faces.values()];
}

/** Gets a sheet ready to be painted on the page's canvases. */
export async function screenScene(assets: Assets, open: OpenWorkbook, sheet: Sheet): Promise<Scene> {
  await Promise.all(facesOf(sheet, open.workbook.styles).map((face) => installFont(assets, face)));
  return sceneOf(open, sheet, measureWith(paperOf(createCanvas(1, 1))));
}
