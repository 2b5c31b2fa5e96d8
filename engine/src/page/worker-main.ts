import type { AppMessage } from '@folio/contract/engine/protocol';
import { Thread } from './thread';

const thread = new Thread(self.name, (message) => self.postMessage(message));
self.addEventListener('message', (event: MessageEvent<AppMessage>) => thread.receive(event.data));
