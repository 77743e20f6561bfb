import type { Mailer } from '../adapters/mail/smtpMailer';
import type { PdfRenderer } from '../adapters/pdf/chromiumRenderer';

export interface DeliveryServices {
  mailer: Mailer;
  pdf: PdfRenderer;
  /** The address of the `publicQuote` function, to which a link adds its token. */
  publicUrl: string;
}
