import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { standInAnswer } from '../../dev/relay/stand-in-model';
import type { Reply } from './install';
import { listenOnLoopback } from './loopback';

interface ProviderRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: Reply['body'];
}

/** A reply of the Messages API, with thinking before the text as current models give it. */
export function message(text: string, stopReason = 'end_turn'): Reply {
  const content = [
    { type: 'thinking', thinking: '', signature: 'c2lnbmF0dXJl' },
    { type: 'text', text },
  ];
  const usage = { input_tokens: 10, output_tokens: 10 };
  return {
    status: 200,
    body: { id: 'msg_1', type: 'message', role: 'assistant', content, stop_reason: stopReason, usage },
  };
}

export function apiError(status: number, text = 'No'): Reply {
  return { status, body: { type: 'error', error: { type: 'api_error', message: text } } };
}

/** What the stand-in model would say to the request. */
export function goodAnswer({ body }: ProviderRequest): Reply {
  const [material] = body.messages[0].content.split('\n');
  return message(JSON.stringify(standInAnswer(JSON.parse(material))));
}

/** A loopback server that speaks the model provider's protocol. Set `respond` to steer it. */
export async function startProvider() {
  const server = createServer(async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await json(incoming) };
    provider.requests.push(request);
    const { status, body } = await provider.respond(request);
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  const provider = {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    requests: [] as ProviderRequest[],
    respond: goodAnswer as (request: ProviderRequest) => Reply | Promise<Reply>,

    /** Resolves when the next request has arrived, with the function that lets it be answered. */
    holdNextAnswer(): Promise<() => void> {
      return new Promise((arrived) => {
        provider.respond = (request) => {
          provider.respond = goodAnswer;
          return new Promise((reply) => arrived(() => reply(goodAnswer(request))));
        };
      });
    },

    stop(): void {
      server.close().closeAllConnections();
    },
  };
  return provider;
}
