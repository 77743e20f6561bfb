import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles } from './types';

// The system empties the cache folder when space is short, unsent receipts included.
const directoryOf = (folder: string) => new Directory(Paths.document, 'media', folder);

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const documentFiles: DeviceFiles = {
  async read(folder, name) {
    const file = new File(directoryOf(folder), name);
    return file.exists ? file.bytes() : null;
  },
  async write(folder, name, bytes) {
    const file = new File(directoryOf(folder), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  remove: async (folder, name) => deleteIfPresent(new File(directoryOf(folder), name)),
  clear: async (folder) => deleteIfPresent(directoryOf(folder)),
};
