import { fromByteArray } from 'base64-js';
import { loudness } from '../../src/services/speech/loudness';
import type { Recorder } from '../../src/services/speech/types';

const SAMPLE_RATE = 16_000;
const HEADER_BYTES = 44;

function toWav(samples: Float32Array): Uint8Array {
  const wav = new Uint8Array(HEADER_BYTES + samples.length * 2);
  const [pcmMono, sixteenBits] = [0x0001_0001, 0x0010_0002];
  const header = [
    0,
    wav.length - 8,
    0,
    0,
    16,
    pcmMono,
    SAMPLE_RATE,
    SAMPLE_RATE * 2,
    sixteenBits,
    0,
    samples.length * 2,
  ];
  new Uint32Array(wav.buffer, 0, header.length).set(header);
  for (const [tag, offset] of Object.entries({ RIFF: 0, 'WAVEfmt ': 8, data: 36 }))
    wav.set(new TextEncoder().encode(tag), offset);
  new Int16Array(wav.buffer, HEADER_BYTES).set(
    samples.map((sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff),
  );
  return wav;
}

const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });
const close = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** Records the same WAV format as the phone does. */
export const browserRecorder: Recorder = {
  requestPermission: () =>
    openMicrophone()
      .then(close)
      .then(
        () => true,
        () => false,
      ),

  async start(onLevel) {
    const stream = await openMicrophone();
    const audio = new AudioContext();
    const analyser = audio.createAnalyser();
    const latest = new Float32Array(analyser.fftSize);
    audio.createMediaStreamSource(stream).connect(analyser);
    const meter = setInterval(() => {
      analyser.getFloatTimeDomainData(latest);
      onLevel(loudness(latest, 1));
    }, 80);

    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();

    return async () => {
      clearInterval(meter);
      recorder.stop();
      close(stream);
      await audio.close();
      const encoded = await (await recorded).data.arrayBuffer();
      const sound = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(encoded);
      return fromByteArray(toWav(sound.getChannelData(0)));
    };
  },
};
