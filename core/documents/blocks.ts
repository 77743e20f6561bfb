import { markup, type Content } from './html';
import type { DocumentImages, Labelled } from './model';

export const facts = (className: string, rows: Labelled[]): Content =>
  rows.some(({ value }) => value) &&
  markup`<dl class="${className}">${rows.map(
    ({ label, value }) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  )}</dl>`;

export const paragraphs = (texts: (string | false | undefined)[]): Content =>
  texts.map((text) => text && markup`<p>${text}</p>`);

export function picture(images: DocumentImages, key: string | null, className: string, alt: string): Content {
  const uri = key && images[key];
  return uri?.startsWith('data:image/') && markup`<img class="${className}" src="${uri}" alt="${alt}">`;
}

/** A titled box for a document's closing block. The first sits beside the totals, a second under them. */
export const panel = (title: string, content: Content) =>
  markup`<section class="panel"><h2>${title}</h2>${content}</section>`;
