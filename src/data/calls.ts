import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import equal from 'fast-deep-equal';
import { useRef } from 'react';
import type { Endpoint, InputOf, OutputOf } from '../../core/api/endpoint';
import type { AppError } from '../../core/api/errors';
import type { ProgressListener } from '../services/platform/types';
import { useEngine } from './context';
import { newId } from './ids';

interface Options<Input> {
  onProgress?: ProgressListener;
  /** For a caller that stores the request's id with its input. */
  requestId?: (input: Input) => string;
  /** What a cumulative call acts on. Once that has changed, the same input is a new request. */
  about?: unknown;
}

/** Trying the same input again after a failure reuses the request id, so the server acts once. */
export function useCall<Called extends Endpoint>(
  endpoint: Called,
  { onProgress, requestId, about }: Options<InputOf<Called>> = {},
): UseMutationResult<OutputOf<Called>, AppError, InputOf<Called>> {
  const engine = useEngine();
  const unanswered = useRef<{ input: InputOf<Called>; id: string }>(null);
  return useMutation({
    // An input may hold a whole file.
    gcTime: 0,
    async mutationFn(input) {
      if (endpoint.cumulative) return engine.callOnce(endpoint, input, about);
      const earlier = unanswered.current;
      const id = requestId?.(input) ?? (earlier && equal(earlier.input, input) ? earlier.id : newId());
      unanswered.current = { input, id };
      const result = await engine.call(endpoint, input, { requestId: id, onProgress });
      unanswered.current = null;
      return result;
    },
  });
}
