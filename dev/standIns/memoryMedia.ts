import { AppError } from '../../core/api/errors';
import type { MediaFile } from '../../core/records/media';
import type { MediaStore } from '../../src/services/platform/types';
import { applyFault, NO_FAULTS } from '../menu/faults';

/** A `MediaStore` for tests. Set `faults.media` to make it slow or failing. */
export function memoryMediaStore() {
  const files = new Map<string, MediaFile>();
  const faults = { ...NO_FAULTS };
  const store: MediaStore = {
    async put(key, bytes, type, onProgress) {
      onProgress?.(0.5);
      await applyFault(faults, 'media');
      files.set(key, { bytes, type });
    },
    async get(key) {
      await applyFault(faults, 'media');
      const file = files.get(key);
      if (!file) throw new AppError('notFound');
      return file;
    },
    async delete(key) {
      await applyFault(faults, 'media');
      files.delete(key);
    },
  };
  return { ...store, files, faults };
}
