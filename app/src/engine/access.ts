import type { InputFile, OutputFolder } from '@folio/contract/engine/files';

export type Grant = InputFile | OutputFolder;

const PLAIN_FILE_NAME = /^\w[\w.-]*$/;

function isGrant(value: object): value is Grant {
  return 'access' in value && (value.access === 'read' || value.access === 'write') && 'path' in value;
}

/** The files and folders that a call's params name. */
export function grantsIn(params: unknown): Grant[] {
  if (typeof params !== 'object' || params === null) return [];
  return isGrant(params) ? [params] : Object.values(params).flatMap(grantsIn);
}

export function mayWrite(grants: Grant[], path: string): boolean {
  const nameStart = path.lastIndexOf('/') + 1;
  const isInOutputFolder = grants.some(
    (grant) => grant.access === 'write' && `${grant.path}/` === path.slice(0, nameStart),
  );
  return isInOutputFolder && PLAIN_FILE_NAME.test(path.slice(nameStart));
}

export function mayRead(grants: Grant[], path: string): boolean {
  return grants.some((grant) => grant.access === 'read' && grant.path === path) || mayWrite(grants, path);
}
