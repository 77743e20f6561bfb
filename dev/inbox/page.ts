import escape from 'escape-html';
import type { InboxMessage } from './mailbox';

const entry = ({ id, date, from, to, subject, attachments }: InboxMessage, index: number) => `
  <details ${index === 0 ? 'open' : ''}>
    <summary><b>${escape(subject)}</b><br><small>To ${escape(to.join(', '))} · ${escape(date)}</small></summary>
    <p>From ${escape(from)}</p>
    ${attachments.map((file) => `<p><a href="${file.path}">${escape(file.filename)}</a></p>`).join('')}
    <iframe title="${escape(subject)}" loading="lazy" src="/messages/${id}/body"></iframe>
  </details>`;

export const inboxPage = (messages: InboxMessage[]): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Cordeau inbox</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  main { max-width: 48rem; margin: auto }
  details { border-top: 1px solid GrayText; padding: 0.75rem 0 }
  summary { cursor: pointer }
  iframe { width: 100%; height: 34rem; border: 0; background: white }
</style>
<main>
  <h1>Inbox</h1>
  ${messages.map(entry).join('') || '<p>No mail yet. Send a quote from the app, then reload this page.</p>'}
</main>
</html>`;
