import { createFilePicker } from '../../src/services/files/filePicker';
import type { FileServices, OutgoingFile } from '../../src/services/files/types';
import { useSwitches } from '../menu/switches';

async function download({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const chunks: BlobPart[] = [];
  const write = (chunk: Uint8Array) => void chunks.push(chunk.slice());
  if (typeof content === 'function') await content(write);
  else write(content);
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** In a browser the camera is a file chooser, sharing a file downloads it, and sharing text copies it. */
export function devFileServices(): FileServices {
  const picker = createFilePicker(async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  return {
    filePicker: {
      ...picker,
      takePhoto: async (options) =>
        useSwitches.getState().cameraDenied ? { status: 'denied' } : picker.takePhoto(options),
    },
    sharing: {
      shareFile: download,
      shareText: (message) => navigator.clipboard.writeText(message).then(() => 'copied'),
    },
    links: {
      open: async (url) => void window.open(url, '_blank', 'noopener'),
      // As if the user had allowed both in the phone's settings.
      openSettings: async () => void useSwitches.setState({ cameraDenied: false, microphoneDenied: false }),
    },
  };
}
