import type { Locale } from '../text/locale';
import { joined } from '../text/phrases';
import { linesTable, totalsList } from './amounts';
import { facts, paragraphs } from './blocks';
import { introduction, masthead, registration } from './heading';
import { markup, Markup, type Content } from './html';
import { documentName, type DocumentImages, type DocumentModel } from './model';
import { stylesheet, type Layout } from './styles/stylesheet';
import { withDefaultTexts, WORDING } from './wording';

interface Page {
  locale: Locale;
  title: string;
  css: string;
  body: Content;
}

export const htmlPage = ({ locale, title, css, body }: Page): string =>
  markup`<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="format-detection" content="telephone=no">
<meta name="color-scheme" content="only light">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${new Markup(css)}</style>
</head>
<body>${body}</body>
</html>`.source;

function smallPrint({ content, clauses, asksNoPayment }: DocumentModel) {
  const words = WORDING[content.locale];
  const { termsText, legalText, insurance, mediator } = withDefaultTexts(content.business, content.locale);
  const offersMediation = mediator && content.recipient?.kind !== 'business';
  return facts('clauses', [
    { label: words.terms, value: asksNoPayment ? '' : termsText },
    ...clauses,
    { label: words.insurance, value: insurance },
    { label: words.mediator, value: offersMediation ? words.mediation(mediator) : '' },
    { label: words.legal, value: asksNoPayment ? '' : legalText },
  ]);
}

interface Presentation {
  layout?: Layout;
  /** What a web page puts above the document, with its styles. */
  frame?: { top: Content; css: string };
}

/** The one HTML document behind the preview, printing, the PDF and the public page. It loads nothing. */
export function renderDocument(
  model: DocumentModel,
  images: DocumentImages,
  { layout = 'reading', frame }: Presentation = {},
): string {
  const { content, mentions = [] } = model;
  const { business, locale, vatMode, number } = content;
  const words = WORDING[locale];
  const name = joined(documentName(model), number ? '' : words.draft);
  const footer = { left: joined(business.name, registration(business.registrationNo)), right: name };

  return htmlPage({
    locale,
    title: joined(name, business.name),
    css: stylesheet(business, footer, layout) + (frame?.css ?? ''),
    body: markup`${frame?.top}<main>
      ${masthead(model, images)}
      ${introduction(model)}
      ${linesTable(content)}
      <div class="closing">
        <div class="summary">
          ${totalsList(model)}
          <div class="mentions">${paragraphs([vatMode !== 'standard' && words[vatMode], ...mentions])}</div>
          ${model.closing}
        </div>
      </div>
      ${smallPrint(model)}
      ${model.annex}
    </main>`,
  });
}
