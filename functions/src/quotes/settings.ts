import { FUNCTIONS_REGION } from '../../../core/api/endpoint';
import { createSmtpMailer } from '../adapters/mail/smtpMailer';
import { createChromiumRenderer } from '../adapters/pdf/chromiumRenderer';
import type { DeliveryServices } from './services';

/** Reads `SMTP_URL` and `MAIL_FROM`, and optionally `PUBLIC_URL` and `CHROMIUM_PATH`. */
export function createDeliveryServices(settings: Record<string, string | undefined>): DeliveryServices {
  const ownUrl = `https://${FUNCTIONS_REGION}-${settings.GCLOUD_PROJECT}.cloudfunctions.net/publicQuote`;
  return {
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    pdf: createChromiumRenderer(settings.CHROMIUM_PATH),
    publicUrl: (settings.PUBLIC_URL || ownUrl).replace(/\/$/, ''),
  };
}
