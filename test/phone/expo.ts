import { EXPO_ENVIRONMENT } from '@folio/dev/expo-environment';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_FOLDER = path.join(__dirname, '../../app');

/** Runs one of Expo's commands on the production app, with the settings of a release build. */
export function inApp(...command: string[]) {
  const env = {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    NODE_ENV: 'production',
    EXPO_PUBLIC_RELAY_URL: 'https://relay.example.com',
  };
  return execFileSync('npx', command, { cwd: APP_FOLDER, env, encoding: 'utf8', maxBuffer: 1 << 26 });
}
