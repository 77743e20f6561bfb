import type { Letter } from '../api/documents';
import type { DocumentContent } from './model';

const COURTESIES = {
  fr: { hello: 'Bonjour', regards: 'Cordialement,' },
  en: { hello: 'Hello', regards: 'Kind regards,' },
};

/** A message for the user to edit: addressed, greeted and signed in the document's language. */
export function preparedLetter(
  { locale, recipient, business, title }: DocumentContent,
  { subject, body }: { subject: string; body: string[] },
  email?: string,
): Letter {
  const { hello, regards } = COURTESIES[locale];
  return {
    to: email || (recipient?.email ?? ''),
    subject: `${subject} – ${title || business.name}`,
    message: [
      `${[hello, recipient?.name].filter(Boolean).join(' ')},`,
      ...body,
      [regards, business.ownerName, business.name, business.phone].filter(Boolean).join('\n'),
    ].join('\n\n'),
  };
}
