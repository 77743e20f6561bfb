import { lazy } from '../../../core/drafting/lazy';
import type { Network, Tensor } from '../../../core/drafting/network/network';

// Loaded on first use, so that other functions start without it.
const runtime = lazy(() => import('onnxruntime-node'));

// No stage is large enough to gain from a second thread.
const sessionOf = lazy(async (stage: string) =>
  (await runtime()).InferenceSession.create(require.resolve(`cordeau-functions/reader/${stage}.onnx`), {
    intraOpNumThreads: 1,
  }),
);

export const readerNetwork: Network = async (stage, ...inputs) => {
  const [onnx, session] = await Promise.all([runtime(), sessionOf(stage)]);
  const feeds = inputs.map(({ data, dims }, at) => [
    session.inputNames[at],
    // Each kind of array has its own overload.
    data instanceof Int32Array ? new onnx.Tensor(data, dims) : new onnx.Tensor(data, dims),
  ]);
  const outputs = await session.run(Object.fromEntries(feeds));
  return session.outputNames.map((name) => outputs[name]) as unknown as [Tensor, Tensor];
};
