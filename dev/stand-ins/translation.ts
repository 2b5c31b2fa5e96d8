import {
  PARTIAL_CONTENT,
  rangeHeader,
  type DownloadRange,
  type SpareTranslator,
} from '@folio/app/src/services/translation';

export const standInTranslator: SpareTranslator = {
  notice:
    'No language pack is mirrored, so a stand-in only marks the text. Run “npm run packs -- de” for real translations.',
  translate: (texts, { target }) => Promise.resolve(texts.map((text) => `[${target}] ${text}`)),
};

export function fetchedRanges(send: typeof fetch, toBase64: (body: Blob) => Promise<string>): DownloadRange {
  return async (url, range, signal) => {
    const response = await send(url, { headers: rangeHeader(range), signal });
    if (response.status !== PARTIAL_CONTENT)
      throw new Error(`The download ended with status ${response.status}.`);
    return toBase64(await response.blob());
  };
}
