import { HtmlView } from './HtmlView';
import { printer } from './printer';
import { sha256 } from './sha256';
import { SignaturePad } from './SignaturePad';
import type { DocumentServices } from './types';

export const phoneDocumentServices = (): DocumentServices => ({ printer, HtmlView, SignaturePad, sha256 });
