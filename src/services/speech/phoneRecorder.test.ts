import AudioRecord from 'react-native-audio-record';
import { expect, test, vi } from 'vitest';
import { File, Paths } from '../testing/fileSystem';
import { phoneRecorder } from './phoneRecorder';

vi.mock('expo-file-system', () => import('../testing/fileSystem'));
vi.mock('expo-speech-recognition', () => ({}));
vi.mock('react-native-audio-record', () => ({
  default: { init: vi.fn(), on: vi.fn(), start: vi.fn(), stop: vi.fn() },
}));
vi.useFakeTimers();

test('a recording reports its level, is handed over, and leaves no file', async () => {
  const onLevel = vi.fn();
  const finish = await phoneRecorder.start(onLevel);
  AudioRecord.on.mock.lastCall[1](Buffer.from(Int16Array.of(20_000, -20_000).buffer).toString('base64'));
  const wav = new File(Paths.document, AudioRecord.init.mock.lastCall[0].wavFile);
  AudioRecord.stop.mockImplementation(async () => wav.write('RIFF'));

  expect(onLevel).toHaveBeenCalledWith(1);
  expect(atob(await finish())).toBe('RIFF');
  expect(wav.exists).toBe(false);
});

test('a recorder that never answers is given up, so that the next dictation can start', async () => {
  AudioRecord.stop.mockReturnValue(new Promise(() => {}));
  const finish = await phoneRecorder.start(() => {});
  const outcome = finish().catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBe('timeout');
});
