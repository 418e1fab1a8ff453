import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { standInAnswer } from './language-model.ts';
import { SAMPLE_TRANSCRIPTS } from './speech-model.ts';

/** `text` is what the model says; `body` is a whole reply, as recorded from a real server. */
export type Reply = 'fail' | 'stall' | 'nonsense' | { text: string } | { body: unknown };

export interface ChatRequest {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string; schema: unknown } };
  [setting: string]: unknown;
}

interface Call<Body> {
  body: Body;
  authorization: string | undefined;
  /** Settles when the reply has been sent or the caller has hung up. */
  closed: Promise<unknown>;
}

export interface Route<Body> {
  calls: Call<Body>[];
  /** The next calls get these replies, one each. After them the stand-in answers again. */
  next: Reply[];
}

export interface ModelServer {
  /** For `LLM_BASE_URL`. */
  baseUrl: string;
  /** For `SPEECH_URL`. */
  speechUrl: string;
  chat: Route<ChatRequest>;
  speech: Route<FormData>;
  close(): Promise<void>;
}

function completion(content: string): unknown {
  return {
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  };
}

function send(response: ServerResponse, reply: Reply, wrap: (text: string) => unknown): void {
  if (reply === 'stall') return;
  response.writeHead(reply === 'fail' ? 500 : 200, { 'Content-Type': 'application/json' });
  if (reply === 'fail') response.end(JSON.stringify({ error: { message: 'The model crashed' } }));
  else if (reply === 'nonsense') response.end(JSON.stringify(completion('Lovely weather today.')));
  else response.end(JSON.stringify('body' in reply ? reply.body : wrap(reply.text)));
}

/** Both stand-ins behind OpenAI-compatible routes, so that tests drive the real adapters. */
export async function startModelServer(): Promise<ModelServer> {
  const chat: Route<ChatRequest> = { calls: [], next: [] };
  const speech: Route<FormData> = { calls: [], next: [] };

  async function handle(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { authorization, 'content-type': type = '' } = request.headers;
    const call = { authorization, closed: once(response, 'close') };
    const sent = new Response(new Uint8Array(await buffer(request)), {
      headers: { 'Content-Type': type },
    });

    if (request.url === '/v1/audio/transcriptions') {
      const body = await sent.formData();
      speech.calls.push({ ...call, body });
      const sample = SAMPLE_TRANSCRIPTS[body.get('language') === 'fr' ? 'fr' : 'en'];
      send(response, speech.next.shift() ?? { text: sample }, (text) => ({ text }));
    } else {
      const body = (await sent.json()) as ChatRequest;
      chat.calls.push({ ...call, body });
      const answer = standInAnswer(
        body.response_format.json_schema.name,
        body.messages.at(-1)?.content ?? '',
      );
      send(response, chat.next.shift() ?? { text: JSON.stringify(answer) }, completion);
    }
  }

  const server = createServer((request, response) => {
    handle(request, response).catch(() => response.writeHead(400).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return {
    baseUrl,
    speechUrl: `${baseUrl}/audio/transcriptions`,
    chat,
    speech,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
