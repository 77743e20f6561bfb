import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { create } from 'axios';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { issueQuotePdf } from '../../core/api/documents';
import { generateQuote } from '../../core/api/drafting';
import type { Endpoint, InputOf } from '../../core/api/endpoint';
import { readReceipt } from '../../core/api/receipts';
import { functionCalls } from '../../src/services/platform/calls';
import { createAccount } from '../accounts/createAccount';
import { fakeIdToken, type Identity } from '../accounts/logins';
import { sampleClient, sampleQuote } from '../accounts/samples';
import { currentAddresses, PROJECT_ID } from '../addresses';
import { inProject } from '../launcher/paths';
import { Problem } from '../launcher/script';

/** Calls over HTTP, with the app's own client. */
async function callerFor(identity: Identity) {
  const { authUrl, functionsUrl } = currentAddresses();
  const auth = getAuth(initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }));
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  const { user } = await signInWithCredential(auth, GoogleAuthProvider.credential(fakeIdToken(identity)));
  const send = functionCalls(create({ baseURL: functionsUrl, proxy: false }), auth, user.uid);

  return async <Called extends Endpoint>(endpoint: Called, input: InputOf<Called>) => {
    const reply = await send(endpoint, input, { requestId: randomUUID() });
    if ('error' in reply)
      throw new Problem(`The production ${endpoint.name} answered "${reply.error.code}".`);
    return reply.result;
  };
}

/** One call through each of the functions' heavy parts: the quote engine, OCR and Chromium. */
export async function smokeTestFunctions(): Promise<void> {
  const client = sampleClient();
  const quote = sampleQuote({ client });
  const { account, identity } = await createAccount({ records: { clients: [client], quotes: [quote] } });
  const call = await callerFor(identity);

  const text = 'Repaint 20 m² of bedroom walls, two coats';
  const { quoteId } = await call(generateQuote, { text, photoKeys: [], locale: 'en' });
  const { lines } = await account.require('quotes', quoteId);
  assert(
    lines.some(({ type, unitPrice }) => type === 'labour' && unitPrice > 0),
    'The draft has no priced labour.',
  );

  const receipt = await call(readReceipt, {
    base64: await readFile(inProject('dev/samples/receipt.jpg'), 'base64'),
  });
  assert.equal(receipt.totalTtc, 10_452);

  const pdf = await call(issueQuotePdf, { quoteId: quote.id });
  assert.match(Buffer.from(pdf.base64, 'base64').toString('latin1'), /^%PDF-.*\/Type \/Page\b.*%%EOF/s);
  console.log(
    'The production functions, installed alone, drafted a quote, read a receipt and rendered a PDF.',
  );
}
