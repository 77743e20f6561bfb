import { Directory, File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createFilePicker } from './filePicker';
import type { FileServices, OutgoingFile } from './types';

async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // The receiving app may still be reading when the sheet closes, so a file stays until the next share.
  const outgoing = new Directory(Paths.cache, 'outgoing');
  if (outgoing.exists) outgoing.delete();
  const file = new File(outgoing, name);
  file.create({ intermediates: true });

  const handle = file.open();
  try {
    if (typeof content === 'function') await content((chunk) => handle.writeBytes(chunk));
    else handle.writeBytes(content);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const phoneFileServices = (): FileServices => ({
  filePicker: createFilePicker((uri) => new File(uri).bytes()),
  sharing: {
    shareFile,
    shareText: async (message) =>
      (await Share.share({ message })).action === Share.sharedAction ? 'shared' : 'cancelled',
  },
  links: { open: async (url) => void (await openURL(url)), openSettings },
});
