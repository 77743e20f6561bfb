import { createElement } from 'react';
import { AppError } from '../../core/api/errors';
import { sha256 } from '../../src/services/documents/sha256';
import type { DocumentServices, HtmlViewProps, Printer } from '../../src/services/documents/types';
import { currentAddresses } from '../addresses';
import { BrowserSignaturePad } from './BrowserSignaturePad';

const HtmlView = ({ html, label }: HtmlViewProps) =>
  createElement('iframe', {
    // A frame that is given another document adds an entry to the browser's history.
    key: html,
    title: label,
    srcDoc: html,
    sandbox: 'allow-same-origin',
    style: { flex: 1, width: '100%', minHeight: 0, border: 0 },
  });

/** A page cannot make a PDF, so a dev function lends it the server's Chromium. */
async function printed(html: string): Promise<Response> {
  const response = await fetch(`${currentAddresses().functionsUrl}/devPrinter`, {
    method: 'POST',
    body: html,
  });
  if (!response.ok) throw new AppError('unavailable');
  return response;
}

const printer: Printer = {
  toPdf: async (html) => new Uint8Array(await (await printed(html)).arrayBuffer()),
  print: async (html) => void window.open(URL.createObjectURL(await (await printed(html)).blob())),
};

export const devDocumentServices = (): DocumentServices => ({
  printer,
  HtmlView,
  SignaturePad: BrowserSignaturePad,
  sha256,
});
