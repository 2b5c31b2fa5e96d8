import { LICENCES_ASSET, type Licence } from '@folio/contract/licences';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Asset } from './asset';

const ROOT = path.join(__dirname, '../..');
const SHIPPED_WORKSPACES = ['app', 'engine', 'contract'];

/** Our own workspaces, and what Expo and React Native depend on only to build the app. */
const NOT_LISTED =
  /^(@folio\/|@types\/|@babel\/(?!runtime)|@expo\/(?!dom-webview|log-box)|@react-native\/(codegen|community-cli|gradle)|@napi-rs\/|babel-|metro(?!-runtime)|expo-modules-autolinking|hermes-compiler|react-devtools|yargs)/;

/** pdf.js's Liberation fonts are not shipped. */
const NOTICE_FILE = /^(licen[cs]e|notice|third.party)(?!.*liberation)/i;

/** The folders in which a package keeps the notices of what it bundles. */
const NOTICE_FOLDERS: Record<string, string[]> = { 'pdfjs-dist': ['cmaps', 'standard_fonts', 'wasm'] };

interface Manifest {
  name: string;
  license?: unknown;
  homepage?: string;
  repository?: string | { url: string };
  dependencies?: Record<string, string>;
}

/** The licence of every package that the app and the engine depend on, for the Licences screen. */
export function licencesAsset(): Asset {
  const folders = new Map<string, string>();
  function visit(folder: string): void {
    for (const name of Object.keys(manifestIn(folder).dependencies ?? {})) {
      if (folders.has(name) || NOT_LISTED.test(name)) continue;
      const installed = findPackage(name, folder);
      folders.set(name, installed);
      visit(installed);
    }
  }
  for (const workspace of SHIPPED_WORKSPACES) visit(path.join(ROOT, workspace));

  const licences = [...folders.values()].map(licenceIn).sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return { name: LICENCES_ASSET, bytes: Buffer.from(asAscii(JSON.stringify(licences))) };
}

function findPackage(name: string, from: string): string {
  const candidate = path.join(from, 'node_modules', name);
  return from === ROOT || existsSync(candidate) ? candidate : findPackage(name, path.dirname(from));
}

function manifestIn(folder: string): Manifest {
  return JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as Manifest;
}

function licenceIn(folder: string): Licence {
  const { name, license, homepage, repository } = manifestIn(folder);
  const spdxId = typeof license === 'string' ? license : undefined;
  const source = typeof repository === 'object' ? repository.url : (homepage ?? repository);
  const notices = ['.', ...(NOTICE_FOLDERS[name] ?? [])].flatMap((inner) =>
    noticesIn(path.join(folder, inner)),
  );
  if (notices.length === 0 && spdxId) notices.push(`https://spdx.org/licenses/${spdxId}`);
  return { name, spdxId, text: [source?.replace(/^git\+/, ''), ...notices].join('\n\n').trim() };
}

function noticesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
    .map((entry) => unwrapped(readFileSync(path.join(folder, entry.name), 'utf8')));
}

/** Lines that were broken for a terminal would be ragged on a phone. */
function unwrapped(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function asAscii(json: string): string {
  return json.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}
