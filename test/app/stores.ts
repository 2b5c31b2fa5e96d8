// Real files and real SQLite on this computer, behind the app's own interfaces.
export { nodeFiles } from '@folio/dev/node/files';
export { nodeDatabases } from '@folio/dev/node/sql';
