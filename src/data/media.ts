import { skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { ErrorCode } from '../../core/api/errors';
import { dataUri } from '../../core/records/media';
import { useEngine } from './context';
import { useOnline } from './online';
import { useSession } from './session';
import type { HeldFile, MediaLibrary } from './sync/media';

const RETRY_MS = 5000;

type Media = Pick<MediaLibrary, 'add' | 'upload' | 'read' | 'remove' | 'cancelRemoval' | 'whenUploaded'>;

export const useMedia = (): Media => useEngine().media;

/** A file as a data URI, from the device or else the server. It keeps trying while `failed`. */
export function useMediaUri(key: string | null | undefined) {
  const media = useMedia();
  const { uid } = useSession();
  const online = useOnline();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['media', uid, key],
    queryFn: key
      ? () => media.read(key).then((file) => ({ uri: dataUri(file), type: file.type }))
      : skipToken,
    staleTime: Infinity,
    gcTime: 30_000,
    refetchInterval: ({ state }) => online && state.status === 'error' && RETRY_MS,
  });
  return { uri: data?.uri ?? null, type: data?.type ?? null, failed: !data && errorUpdateCount > 0 };
}

export interface Upload {
  /** `waiting`: queued until the server can be reached. */
  status: 'uploading' | 'waiting' | 'refused' | 'done';
  /** From 0 to 1. */
  progress: number;
  error: ErrorCode | null;
}

export function useUpload(key: string | null | undefined): Upload {
  const { changed, queue, progress: fractions } = useEngine().media;
  const transfer = useSyncExternalStore(changed.subscribe, () => queue.jobs.get(key ?? ''));
  const failure = useSyncExternalStore(changed.subscribe, () => queue.lastFailure(key ?? ''));
  const progress = useSyncExternalStore(changed.subscribe, () => fractions.get(key ?? ''));
  if (transfer?.action !== 'upload') return { status: 'done', progress: 1, error: null };
  if (transfer.refusal) return { status: 'refused', progress: 0, error: transfer.refusal.code };
  if (failure && progress === undefined) return { status: 'waiting', progress: 0, error: failure };
  return { status: 'uploading', progress: progress ?? 0, error: null };
}

export function useHeldFiles(): HeldFile[] {
  const { media } = useEngine();
  return useSyncExternalStore(media.changed.subscribe, () => media.held);
}
