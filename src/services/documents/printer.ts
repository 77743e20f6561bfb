import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { withDeadline } from '../platform/deadline';
import type { Printer } from './types';

/** In points; the default is US Letter. Only iOS reads `margins`: Android takes the document's own. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 0, bottom: 45, left: 0 } };
const TIMEOUT_MS = 30_000;

/** The system's web view can stall without an error. */
const layOut = (html: string) => withDeadline(printToFileAsync({ html, ...A4, textZoom: 100 }), TIMEOUT_MS);

export const printer: Printer = {
  async toPdf(html) {
    const file = new File((await layOut(html)).uri);
    return file.bytes().finally(() => file.delete());
  },

  async print(html) {
    const { uri } = await layOut(html);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      // How iOS reports that the sheet was closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
