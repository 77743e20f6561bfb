import { formatMoney } from '../money/format';
import { joined, oneLine } from '../text/phrases';
import { grandTotal } from './amounts';
import { markup } from './html';
import { documentName, type DocumentModel } from './model';
import { INK, MUTED, paletteOf } from './palette';

export interface EmailLink {
  label: string;
  url: string;
}

/** The user's message over a summary of the document. Tables and inline styles are what mail clients keep. */
export function renderEmail(model: DocumentModel, message: string, link?: EmailLink) {
  const { business, locale, title } = model.content;
  const { accent, onAccent, tint } = paletteOf(business.accentHex);
  const { label, amount } = grandTotal(model.content);
  const total = { label, value: formatMoney(amount, locale) };
  const rows = [...model.references.filter(({ value }) => value), total];
  const contact = joined(business.name, oneLine(business.address), business.phone);

  const row = (fact: typeof total) => markup`<tr>
    <td style="padding:3px 12px 3px 0;color:${MUTED};font-size:14px">${fact.label}</td>
    <td align="right" style="${fact === total ? 'font-size:24px;font-weight:800' : 'font-size:14px'}">${fact.value}</td>
  </tr>`;
  const button =
    link &&
    markup`<a href="${link.url}" style="display:block;margin-top:16px;padding:14px;border-radius:10px;background:${accent};color:${onAccent};font-weight:700;text-align:center;text-decoration:none">${link.label}</a>`;

  const html = markup`<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${documentName(model)}</title></head>
<body style="margin:0;padding:20px 12px;background:#eceae4">
  <table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:560px;background:#fff;border-top:6px solid ${accent}">
    <tr><td style="padding:24px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:${INK};overflow-wrap:anywhere">
      <p style="margin:0 0 20px;font-size:20px;font-weight:800">${business.name}</p>
      <p style="margin:0 0 24px">${message.split('\n').map((line) => markup`${line}<br>`)}</p>
      <div style="padding:18px;border-radius:12px;background:${tint}">
        <p style="margin:0 0 10px"><strong>${documentName(model)}</strong><br>${title}</p>
        <table role="presentation" width="100%" cellspacing="0">${rows.map(row)}</table>
        ${button}
      </div>
      <p style="margin:20px 0 0;font-size:12px;color:${MUTED}">${contact}</p>
    </td></tr>
  </table>
</body>
</html>`.source;

  const colon = locale === 'fr' ? '\u00a0:' : ':';
  const summary = [
    joined(documentName(model), title),
    ...rows.map((fact) => `${fact.label}${colon} ${fact.value}`),
  ];
  const text = [message, summary.join('\n'), link && `${link.label}${colon}\n${link.url}`];
  return { html, text: text.filter(Boolean).join('\n\n') };
}
