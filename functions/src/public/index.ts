import { onRequest } from 'firebase-functions/https';
import type { Runtime } from '../services';
import { answerVisit } from './visit';

const HEADERS = {
  'Cache-Control': 'private, no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; font-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
};

export const createPublicFunctions = ({ options, services }: Runtime) => ({
  // Sized for Chromium, which prints the PDF of a quote that was shared only as a link.
  publicQuote: onRequest({ ...options, invoker: 'public', memory: '2GiB' }, async (request, response) => {
    const { method, path } = request;
    const purpose = request.get('sec-purpose') ?? request.get('purpose') ?? request.get('x-purpose');
    const locale = request.acceptsLanguages('fr', 'en') === 'en' ? 'en' : 'fr';
    const { status, type, body, fileName } = await answerVisit({ method, path, purpose, locale }, services());
    if (fileName) response.attachment(fileName);
    response.status(status).type(type).set(HEADERS).send(body);
  }),
});
