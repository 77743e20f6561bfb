import type { ComponentType, Ref } from 'react';
import type { Stroke } from '../../../core/documents/signature';

/** Lays a self-contained HTML document out on A4, without a connection. */
export interface Printer {
  toPdf(html: string): Promise<Uint8Array>;
  /** Opens the system's print sheet. Closing it is not a failure. */
  print(html: string): Promise<void>;
}

/** Fills its parent. Scripts and links are off. */
export interface HtmlViewProps {
  html: string;
  label: string;
}

export interface Drawing {
  strokes: Stroke[];
  /** A `data:` URI of the ink on a transparent ground, cropped to it. */
  pngUri: string;
}

export interface SignaturePadHandle {
  clear(): void;
}

/** Fills its parent, and shows it through. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  inkColor: string;
  onStrokeStart(): void;
  /** Gives everything drawn so far. */
  onStrokeEnd(drawing: Drawing): void;
}

export interface DocumentServices {
  printer: Printer;
  HtmlView: ComponentType<HtmlViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** In lower-case hexadecimal, over the text's UTF-8. */
  sha256(text: string): Promise<string>;
}
