import { concatBytes } from '@noble/hashes/utils.js';
import { uint32, utf16 } from './password-hash';

/** A string with its length in front, padded to four bytes. */
function text(value: string): Uint8Array {
  return concatBytes(uint32(value.length * 2), utf16(value), new Uint8Array((value.length % 2) * 2));
}

const VERSIONS = uint32(1, 1, 1);
const MAP_ENTRY = concatBytes(uint32(1, 0), text('EncryptedPackage'), text('StrongEncryptionDataSpace'));
const TRANSFORM_ID = text('{FF9A3F03-56EF-4613-BDD5-5A41C1D07246}');

/** The fixed streams which tell Office that the package is encrypted (MS-OFFCRYPTO 2.3.4.1 to 2.3.4.3). */
export const DATA_SPACE_STREAMS: Record<string, Uint8Array> = {
  '\u0006DataSpaces/Version': concatBytes(text('Microsoft.Container.DataSpaces'), VERSIONS),
  '\u0006DataSpaces/DataSpaceMap': concatBytes(uint32(8, 1, MAP_ENTRY.length + 4), MAP_ENTRY),
  '\u0006DataSpaces/DataSpaceInfo/StrongEncryptionDataSpace': concatBytes(
    uint32(8, 1),
    text('StrongEncryptionTransform'),
  ),
  '\u0006DataSpaces/TransformInfo/StrongEncryptionTransform/\u0006Primary': concatBytes(
    uint32(TRANSFORM_ID.length + 8, 1),
    TRANSFORM_ID,
    text('Microsoft.Container.EncryptionTransform'),
    VERSIONS,
    uint32(0, 0, 0, 4),
  ),
};
