import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { gatherStandInFiles } from './node/stand-in-files';

const port = process.env.APP_PORT ?? '8081';
const relayPort = process.env.PORT ?? '8787';

gatherStandInFiles();

console.log(`
Folio is starting.
  Preview   http://localhost:${port}  (best in the browser's phone mode)
  Phone     open your development build, on this network, at port ${port}
  Dev menu  the orange tab on the left edge adds sample documents
`);

// Documents need no server, so the app goes on if the relay finds no database.
const { result } = concurrently(
  [
    { name: 'relay', command: 'npm run -s dev:relay', env: { PORT: relayPort } },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${port}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_RELAY_PORT: relayPort },
    },
  ],
  { successCondition: 'command-app' },
);
result.catch(() => (process.exitCode = 1));
