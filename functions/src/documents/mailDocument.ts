import type { Letter } from '../../../core/api/documents';
import { renderEmail, type EmailLink } from '../../../core/documents/email';
import { pdfFileName } from '../../../core/documents/model';
import { FILE_EXTENSIONS } from '../../../core/records/media';
import type { Mail } from '../adapters/mail/smtpMailer';
import type { Call } from '../http/handler';
import { once } from '../http/once';
import { keepPaceAlone } from '../usage/pace';
import type { PrintedDocument } from './files';

const CERTIFICATE_NAMES = { fr: 'Attestation-assurance', en: 'Insurance-certificate' };

/** Emails a document with its PDF and the insurance certificate. Replies go to the tradesperson. */
export async function mailDocument(
  call: Call,
  { model, bytes }: PrintedDocument,
  { to, subject, message }: Letter,
  link?: EmailLink,
): Promise<void> {
  const { business, locale } = model.content;

  // Remembered apart from the call, which may still fail after the mail has left, and be tried again.
  await once('mail', call, async () => {
    const [current, certificate] = await Promise.all([
      call.account.business(),
      business.insuranceCertificateKey && call.media.get(business.insuranceCertificateKey),
      keepPaceAlone(call, 'emails'),
    ]);
    const attachments: Mail['attachments'] = [{ name: pdfFileName(model), type: 'application/pdf', bytes }];
    if (certificate) {
      attachments.push({
        name: `${CERTIFICATE_NAMES[locale]}.${FILE_EXTENSIONS[certificate.type]}`,
        ...certificate,
      });
    }
    await call.services.mailer.send({
      senderName: business.name,
      replyTo: current.email || business.email,
      to,
      subject,
      attachments,
      ...renderEmail(model, message, link),
    });
    return null;
  });
}
