import { setTimeout as pause } from 'node:timers/promises';
import axios from 'axios';

const BUSY_STATUSES = [429, 503];
const MOST_ATTEMPTS = 3;
const LONGEST_WAIT_SECONDS = 10;
const MOST_REPLY_BYTES = 2_000_000;

/** A server that speaks the `/v1` protocol of llama.cpp, vLLM, Ollama and their like. */
export interface InferenceServer {
  /** With or without `/v1` and the path after it. */
  url: string;
  model?: string;
  key?: string;
}

function addressOf(server: InferenceServer, path: string): string {
  const url = new URL(server.url);
  const base = url.pathname.replace(/\/+$/, '') || '/v1';
  url.pathname = base.endsWith(path) ? base : base + path;
  return url.href;
}

/** Posts to the server, and tries again when it is busy and asks for a short wait. */
export async function postTo(
  server: InferenceServer,
  path: string,
  body: object,
  signal: AbortSignal,
): Promise<unknown> {
  const headers = server.key ? { authorization: `Bearer ${server.key}` } : {};
  const options = {
    headers,
    signal,
    maxRedirects: 0,
    maxContentLength: MOST_REPLY_BYTES,
    validateStatus: null,
  };
  for (let attempt = 1; ; attempt++) {
    const reply = await axios.post<unknown>(addressOf(server, path), body, options);
    if (reply.status === 200) return reply.data;

    const seconds = Number(reply.headers['retry-after'] ?? attempt);
    const isWorthWaiting = BUSY_STATUSES.includes(reply.status) && seconds <= LONGEST_WAIT_SECONDS;
    if (!isWorthWaiting || attempt === MOST_ATTEMPTS) throw new Error(`${path} answered ${reply.status}`);
    await pause(seconds * 1000, undefined, { signal });
  }
}
