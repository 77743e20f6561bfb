import { AppError } from '../../../../core/api/errors';

export interface Mail {
  /** Shown as the sender. The address stays the service's own, which is what SPF and DKIM vouch for. */
  senderName: string;
  replyTo: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { name: string; type: string; bytes: Uint8Array }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message; else `emailRejected` or `emailFailed`. */
  send(mail: Mail): Promise<void>;
}

/** Short enough that the app hears of a stalled server before it gives up on the call. */
const TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

interface SmtpFailure {
  command?: string;
  responseCode?: number;
}

function refuse(cause: SmtpFailure): never {
  const isBadAddress = cause.command === 'RCPT TO' && (cause.responseCode ?? 0) >= 550;
  throw new AppError(isBadAddress ? 'emailRejected' : 'emailFailed', {}, { cause });
}

export const createSmtpMailer = ({ url, from }: { url?: string; from?: string }): Mailer => ({
  async send({ senderName, attachments, ...message }) {
    if (!url || !from) {
      throw new AppError('emailFailed', {}, { cause: new Error('Set SMTP_URL and MAIL_FROM.') });
    }
    const { createTransport } = await import('nodemailer');
    await createTransport({ url, ...TIMEOUTS })
      .sendMail({
        ...message,
        from: { name: senderName, address: /<(.+)>/.exec(from)?.[1] ?? from },
        attachments: attachments.map(({ name, type, bytes }) => ({
          filename: name,
          contentType: type,
          content: Buffer.from(bytes),
        })),
      })
      .catch(refuse);
  },
});
