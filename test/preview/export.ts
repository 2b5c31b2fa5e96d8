// Bundles the dev entry for the browser into dev/dist. Jest runs this before the journeys.
import { EXPO_ENVIRONMENT } from '@folio/dev/expo-environment';
import { gatherStandInFiles } from '@folio/dev/node/stand-in-files';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_FOLDER = path.join(__dirname, '../../dev/dist');

export default function exportPreview() {
  gatherStandInFiles();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: path.dirname(PREVIEW_FOLDER),
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
