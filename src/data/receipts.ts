import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useMemo, useState } from 'react';
import { picturePdf, readReceipt } from '../../core/api/receipts';
import { isMediaOfKind } from '../../core/records/media';
import { useEngine } from './context';
import { useHeldFiles } from './media';
import { useOnline } from './online';

/** Photographed, but not saved as an expense yet. Oldest first. */
export function useWaitingReceipts() {
  const held = useHeldFiles();
  return useMemo(
    () => held.filter(({ key }) => isMediaOfKind(key, 'receipt')).sort((a, b) => a.addedAt - b.addedAt),
    [held],
  );
}

/** The file's key is the request's id, so one receipt costs one scan however often it is opened. */
export function useReceiptReading(key: string | null) {
  const engine = useEngine();
  const [uploaded, setUploaded] = useState(0);
  async function read(requestId: string) {
    setUploaded(0);
    const { bytes } = await engine.media.read(requestId);
    return engine.call(readReceipt, { base64: fromByteArray(bytes) }, { requestId, onProgress: setUploaded });
  }
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['receiptReading', key],
    queryFn: key ? () => read(key) : skipToken,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
  return { reading: data, error, isReading: isFetching, uploaded, retry: refetch };
}

export type ReceiptReadingState = ReturnType<typeof useReceiptReading>;

/** A PDF receipt as an image's data URI. The server draws it, so there is none offline. */
export function usePdfPicture(key: string | null) {
  const engine = useEngine();
  async function draw(pdfKey: string) {
    const pdf = { base64: fromByteArray((await engine.media.read(pdfKey)).bytes) };
    const { base64 } = await engine.call(picturePdf, pdf);
    return `data:image/jpeg;base64,${base64}`;
  }
  const { data, isFetching } = useQuery({
    queryKey: ['pdfPicture', key],
    queryFn: key ? () => draw(key) : skipToken,
    enabled: useOnline(),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
  return { uri: data ?? null, isDrawing: isFetching };
}
