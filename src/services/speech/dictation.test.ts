import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { AppError } from '../../../core/api/errors';
import { scriptedListener } from '../../../dev/standIns/scriptedRecogniser';
import { createSpeechServices } from './dictation';
import { loudness } from './loudness';
import { createSystemRecogniser } from './systemRecogniser';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());
const pass = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);

/** The native module's events, in the order in which its Swift and Kotlin send them. */
function nativeModule({ available = true, granted = true }) {
  const events = new EventEmitter();
  return {
    isRecognitionAvailable: () => available,
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted }),
    addListener: (name, listener) =>
      events.on(name, listener) && { remove: () => events.off(name, listener) },
    start: vi.fn(),
    stop: vi.fn(),
    abort: vi.fn(),
    events,
    says: (transcript, isFinal = false) => events.emit('result', { isFinal, results: [{ transcript }] }),
    ends(error) {
      if (error) events.emit('error', { error });
      events.emit('end');
    },
  };
}

async function dictating({ listen, canTranscribe = async () => false, ...phone } = {}) {
  const native = nativeModule(phone);
  const foreground = { letGo: vi.fn() };
  const recorder = {
    requestPermission: async () => phone.granted ?? true,
    start: vi.fn(async () => async () => 'UklGRg=='),
  };
  const { dictate } = createSpeechServices({
    recogniser: { ...createSystemRecogniser(native), ...(listen && { listen }) },
    recorder,
    holdForeground: (leave) => Object.assign(foreground, { leave }).letGo,
  });
  const stopper = new AbortController();
  const request = { locale: 'fr', hints: ['ragréage'], stop: stopper.signal, canTranscribe };
  const listeners = { onListening: vi.fn(), onText: vi.fn(), onLevel: vi.fn() };
  const result = dictate({ ...request, ...listeners });
  await pass();
  return { native, recorder, foreground, result, release: () => stopper.abort(), ...listeners };
}

describe('with a recogniser', () => {
  test('silences and a change of audio route restart it, and the last words arrive after the release', async () => {
    const { native, release, result, onText, onLevel, foreground, recorder } = await dictating();
    expect(native.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'fr-FR', contextualStrings: ['ragréage'] }),
    );
    native.says('repeindre');
    native.events.emit('volumechange', { value: 5 });
    for (const error of [...Array(8).fill('no-speech'), 'audio-capture', null]) {
      native.ends(error);
      await pass(5000);
    }
    native.says('le sale');
    expect(onText).toHaveBeenLastCalledWith('repeindre le sale');
    release();
    native.says('le salon', true);
    native.ends();

    expect(await result).toEqual({ text: 'repeindre le salon', recording: null, problem: null });
    expect(onLevel).toHaveBeenCalledWith(0.5);
    expect(foreground.letGo).toHaveBeenCalledOnce();
    expect(recorder.start).not.toHaveBeenCalled();
    expect([native.events.eventNames(), vi.getTimerCount()]).toEqual([[], 0]);
  });

  test('one that never ends is cut off, and its words are kept', async () => {
    const { native, release, result } = await dictating();
    native.says('deux portes');
    release();
    await pass(3000);
    expect((await result).text).toBe('deux portes');
    expect(native.abort).toHaveBeenCalledOnce();
  });

  test('a release between two sessions starts no other', async () => {
    const { native, release, result } = await dictating();
    native.ends('busy');
    release();
    await pass(1000);
    expect((await result).problem).toBeNull();
    expect(native.start).toHaveBeenCalledOnce();
  });

  test('it stops at five minutes, and not before', async () => {
    const { native, result } = await dictating();
    native.says('deux portes');
    await pass(299_999);
    expect(native.stop).not.toHaveBeenCalled();
    await pass(1);
    native.ends();
    expect(await result).toMatchObject({ text: 'deux portes', problem: 'timeLimit' });
  });

  test.each([
    ['a phone call', ({ native }) => native.ends('interrupted')],
    ['leaving the app', ({ foreground }) => foreground.leave()],
  ])('%s keeps the text', async (_, interrupt) => {
    const dictation = await dictating();
    dictation.native.says('deux portes');
    interrupt(dictation);
    await pass(3000);
    expect(await dictation.result).toMatchObject({ text: 'deux portes', problem: 'interrupted' });
  });

  test.each([
    ['network', 'offline'],
    ['client', 'failed'],
    [null, 'failed'],
  ])('one that keeps ending at once (%s) is given up', async (error, problem) => {
    const { native, result } = await dictating();
    native.start.mockImplementation(() => setTimeout(native.ends, 10, error));
    native.ends(error);
    await pass(10_000);
    expect((await result).problem).toBe(problem);
    expect(native.start).toHaveBeenCalledTimes(4);
  });

  test('the scripted one is heard word for word', async () => {
    const script =
      'poser 12 m² de carrelage dans la cuisine et changer le mitigeur de la salle de bains puis repeindre les deux portes du couloir';
    const { release, result } = await dictating({ listen: scriptedListener(script) });
    await pass(10_000);
    release();
    await pass(1000);
    expect((await result).text).toBe(script);
  });
});

describe('with no recogniser', () => {
  test.each([false, true])(
    'the speech is recorded (a recogniser that is switched off: %s)',
    async (available) => {
      const { native, release, result } = await dictating({ available, canTranscribe: async () => true });
      if (available) native.ends('service-not-allowed');
      await pass(1000);
      release();
      expect(await result).toEqual({ text: '', recording: 'UklGRg==', problem: null });
    },
  );

  test.each([
    ['unavailable', async () => false],
    ['offline', () => Promise.reject(new AppError('offline'))],
  ])('nothing is recorded when the speech server is %s', async (problem, canTranscribe) => {
    const { result, recorder } = await dictating({ available: false, canTranscribe });
    expect((await result).problem).toBe(problem);
    expect(recorder.start).not.toHaveBeenCalled();
  });

  test('the level runs from silence to a raised voice', () => {
    const levels = [0, 600, 20_000].map((peak) => loudness(Int16Array.of(peak, -peak), 2 ** 15));
    expect(levels).toEqual([0, expect.closeTo(0.5, 1), 1]);
  });
});

test.each([true, false])('a denied permission opens no microphone (recogniser: %s)', async (available) => {
  const { result, onListening } = await dictating({
    available,
    granted: false,
    canTranscribe: async () => true,
  });
  expect((await result).problem).toBe('denied');
  expect(onListening).not.toHaveBeenCalled();
});
