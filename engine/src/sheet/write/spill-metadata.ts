import type { PackageEdits } from '../../ooxml/package-edits';
import { attribute, child, childElements, parsePart } from '../../ooxml/xml';
import { partBeside, type Workbook } from '../model/workbook';
import { numberOf } from '../read/attributes';
import { element } from './markup';
import { SPREADSHEET_TYPES } from './new-workbook';

const DYNAMIC_ARRAYS = 'XLDAPR';
const FLAGS =
  'copy pasteAll pasteValues merge splitFirst rowColShift clearFormats clearComments assign coerce cellMeta';

const METADATA =
  `<metadataTypes count="1"><metadataType name="${DYNAMIC_ARRAYS}" minSupportedVersion="120000" ` +
  `${FLAGS.replace(/\w+/g, '$&="1"')}/></metadataTypes>` +
  `<futureMetadata name="${DYNAMIC_ARRAYS}" count="1"><bk><extLst>` +
  '<ext uri="{bdbb8cdc-fa1e-496e-a857-3c3f30c029c3}"><xda:dynamicArrayProperties fDynamic="1" fCollapsed="0"/></ext>' +
  '</extLst></bk></futureMetadata><cellMetadata count="1"><bk><rc t="1" v="0"/></bk></cellMetadata>';

/**
 * A spilling formula is stored as an array formula whose cell names a record in the metadata part. This gives
 * that record's number. In a file whose part lacks one, the formula is stored as a plain array formula.
 */
export async function spillMetadata(workbook: Workbook, edits: PackageEdits): Promise<number | undefined> {
  const { parts, mainPart, namespace } = workbook;
  const [existing] = await parts.related(mainPart, 'sheetMetadata');
  if (existing) {
    const root = parsePart(await parts.readText(existing));
    const type = childElements(child(root, 'metadataTypes')).findIndex(
      (one) => attribute(one, 'name') === DYNAMIC_ARRAYS,
    );
    const record = childElements(child(root, 'cellMetadata')).findIndex(
      (one) => numberOf(child(one, 'rc'), 't') === type + 1,
    );
    return record < 0 ? undefined : record + 1;
  }
  const part = partBeside(workbook, 'metadata.xml');
  const namespaces = {
    xmlns: namespace,
    'xmlns:xda': 'http://schemas.microsoft.com/office/spreadsheetml/2017/dynamicarray',
  };
  edits.addPart(part, element('metadata', namespaces, METADATA), `${SPREADSHEET_TYPES}.sheetMetadata+xml`);
  edits.relate(mainPart, 'sheetMetadata', part);
  return 1;
}
