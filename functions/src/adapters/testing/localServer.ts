import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

type Answer = (response: ServerResponse) => void;

export const json =
  (body: unknown, status = 200, headers = {}): Answer =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));

/** A loopback server, for the length of one test. It gives `answers` in turn, and repeats the last. */
export async function localServer(...answers: Answer[]) {
  const requests: (Pick<IncomingMessage, 'url' | 'headers'> & { body: Buffer })[] = [];
  const server = createServer(async (request, response) => {
    const answer = answers[requests.length] ?? answers.at(-1);
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    answer?.(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
