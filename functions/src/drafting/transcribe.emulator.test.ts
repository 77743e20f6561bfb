import { expect, test } from 'vitest';
import { canTranscribe, transcribe } from '../../../core/api/drafting';
import { LIMITS } from '../../../core/limits';
import { testAccount } from '../../../dev/harness/testAccount';
import { json, localServer } from '../adapters/testing/localServer';
import { createDraftingServices } from './settings';

function recording(size = 100, head = 'RIFF\n\0\0\0WAVE') {
  const bytes = Buffer.alloc(size);
  bytes.write(head);
  return { base64: bytes.toString('base64'), locale: 'fr', hints: ['Fontaine', 'ragréage'] };
}

async function withSpeechServer(answer) {
  const server = await localServer(answer);
  const services = createDraftingServices({
    SPEECH_URL: server.url,
    SPEECH_NAME: 'small',
    SPEECH_KEY: 'test-key',
  });
  return { ...server, ...(await testAccount({ services })) };
}

test('a recording goes to the speech server with its language and hints', async () => {
  const { call, requests } = await withSpeechServer(json({ text: ' Ragréage du salon. ' }));
  expect(await call(canTranscribe, {})).toBe(true);
  expect(await call(transcribe, recording())).toEqual({ text: 'Ragréage du salon.' });

  const [{ url, headers, body }] = requests;
  expect([url, headers.authorization]).toEqual(['/v1/audio/transcriptions', 'Bearer test-key']);
  const { file, ...fields } = Object.fromEntries(await new Response(body, { headers }).formData());
  expect([file.type, file.size]).toEqual(['audio/wav', 100]);
  expect(fields).toMatchObject({ model: 'small', language: 'fr', prompt: 'Fontaine, ragréage' });
});

test('only a WAV file within the size limit is passed on', async () => {
  const { call, requests } = await withSpeechServer(json({ text: 'Oui' }));
  await expect(call(transcribe, recording(100, '%PDF-'))).rejects.toThrow('unsupportedFile');
  await expect(call(transcribe, recording(LIMITS.fileBytes + 1))).rejects.toThrow('fileTooLarge');
  expect(requests).toHaveLength(0);
  expect(await call(transcribe, recording(LIMITS.fileBytes))).toEqual({ text: 'Oui' });
});

test.each([json({}, 500), json({ words: [] })])('a failing speech server can be retried', async (answer) => {
  const { call } = await withSpeechServer(answer);
  await expect(call(transcribe, recording())).rejects.toThrow('unavailable');
});

test('with no speech server, the app is told so', async () => {
  const { call } = await testAccount({ services: createDraftingServices({ SPEECH_URL: ' ' }) });
  expect(await call(canTranscribe, {})).toBe(false);
  await expect(call(transcribe, recording())).rejects.toThrow('speechUnavailable');
});
