import { useMutation } from '@tanstack/react-query';
import { generateQuote, rerunQuote } from '../../core/api/drafting';
import type { InputOf } from '../../core/api/endpoint';
import { AppError } from '../../core/api/errors';
import { LIMITS } from '../../core/limits';
import { useCall } from './calls';
import { useMedia } from './media';
import { useWriter } from './records';

export function useGenerateQuote(requestId: string) {
  const { whenUploaded } = useMedia();
  const call = useCall(generateQuote, { requestId: () => requestId });
  return useMutation({
    async mutationFn(input: InputOf<typeof generateQuote>) {
      if (input.text.trim().length > LIMITS.descriptionCharacters) throw new AppError('descriptionTooLong');
      await whenUploaded(input.photoKeys);
      return call.mutateAsync(input);
    },
  });
}

export function useRerunQuote() {
  const { whenSynced } = useWriter();
  const call = useCall(rerunQuote);
  return useMutation({
    async mutationFn(input: InputOf<typeof rerunQuote>) {
      // The server merges into its own copy, which must hold the user's edits first.
      await whenSynced('quotes', input.quoteId);
      return call.mutateAsync(input);
    },
  });
}
