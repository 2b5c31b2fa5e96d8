import { CHUNK_BYTES, type PageRequest, type Source } from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import type { FileStore } from '../services/files';
import type { EngineAssets } from '../services/web-view';
import { mayRead, mayWrite, type Grant } from './access';
import type { Answer } from './calls';

/** What the page may reach on behalf of one call. */
export interface Permit {
  grants: Grant[];
  answers: Answer[];
}

export interface PageResources {
  files: FileStore;
  engineAssets: EngineAssets;
}

type Readable = Pick<FileStore, 'readBase64'> & {
  sizeOf: (name: string) => Promise<number | undefined> | number | undefined;
};

function denied(what: string): FolioError {
  return new FolioError('accessDenied', `The page may not use ${what}.`);
}

/** Serves the page's wish for an asset, a file or an answer, as far as its calls permit. */
export async function serveRequest(
  request: PageRequest,
  { files, engineAssets }: PageResources,
  permits: ReadonlyMap<number, Permit>,
): Promise<unknown> {
  const grantsOf = (callId: number): Grant[] => permits.get(callId)?.grants ?? [];

  function locate(source: Source): [store: Readable, name: string] {
    if ('asset' in source) {
      if (engineAssets.sizeOf(source.asset) === undefined) throw denied(source.asset);
      return [engineAssets, source.asset];
    }
    if (!mayRead(grantsOf(source.callId), source.path)) throw denied(source.path);
    return [files, source.path];
  }

  switch (request.kind) {
    case 'size': {
      const [store, name] = locate(request.source);
      const size = await store.sizeOf(name);
      if (size === undefined) throw new FolioError('fileUnreadable', `There is no file ${name}.`);
      return size;
    }
    case 'read': {
      const [store, name] = locate(request.source);
      return Promise.all(
        request.ranges.map(({ offset, length }) =>
          store.readBase64(name, offset, Math.min(length, CHUNK_BYTES)),
        ),
      );
    }
    case 'write':
      if (!mayWrite(grantsOf(request.callId), request.path)) throw denied(request.path);
      return files.writeBase64(request.path, request.base64, { append: request.append });
    case 'ask': {
      const answer = permits
        .get(request.callId)
        ?.answers.find(({ question }) => question === request.question);
      if (!answer) throw denied(request.question);
      return answer.give(request.params as never);
    }
  }
}
