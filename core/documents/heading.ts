import { groupedSiret } from '../business/identifiers';
import type { Business } from '../records/business';
import type { Recipient } from '../records/client';
import type { Locale } from '../text/locale';
import { joined, oneLine, unbroken } from '../text/phrases';
import { facts, paragraphs, picture } from './blocks';
import { markup } from './html';
import type { DocumentImages, DocumentModel } from './model';
import { WORDING } from './wording';

/** « SIRET 732 829 320 00074 », or a SIREN when there are nine digits. */
export function registration(number: string): string {
  const digits = number.replace(/\s/g, '');
  return digits && unbroken(`${digits.length === 9 ? 'SIREN' : 'SIRET'} ${groupedSiret(digits)}`);
}

const identifiers = ({ registrationNo, vatNo }: Business | Recipient, locale: Locale): string =>
  joined(registration(registrationNo), vatNo && unbroken(`${WORDING[locale].vatNo} ${vatNo}`));

const reach = ({ phone, email }: Business | Recipient) =>
  markup`<div class="reach">${paragraphs([phone, email])}</div>`;

function legalStatus(
  { legalForm, ownerName, name, capital, registryCity }: Business,
  locale: Locale,
): string {
  const words = WORDING[locale];
  const register = registryCity ? `RCS ${registryCity}` : legalForm && words.nationalRegister;
  if (legalForm === 'EI') return joined(`${ownerName || name} EI`, register);
  const amount = /^[\d\s.,]+$/.test(capital) ? `${capital} €` : capital;
  return joined(legalForm && capital ? words.capital(legalForm, unbroken(amount)) : legalForm, register);
}

export function masthead({ content, kind, references }: DocumentModel, images: DocumentImages) {
  const { business, locale, number } = content;
  return markup`<header class="masthead">
    <div class="issuer">
      <div class="brand">${picture(images, business.logoKey, 'logo', '')}<p class="${business.name.length > 36 ? 'name long' : 'name'}">${business.name}</p></div>
      <div class="contact"><p>${oneLine(business.address)}</p>${reach(business)}</div>
      <div class="fine">${paragraphs([legalStatus(business, locale), identifiers(business, locale)])}</div>
    </div>
    <div class="identity">
      <h1><span class="kind">${kind}</span> <span class="${number ? 'number' : 'number draft'}">${number ?? WORDING[locale].draft}</span></h1>
      ${facts('references', references)}
    </div>
  </header>`;
}

function addressee(recipient: Recipient, locale: Locale) {
  const { company, name, address } = recipient;
  return markup`<section class="client">
    <h2>${WORDING[locale].client}</h2>
    <div>
      <p class="name">${company || name}</p>
      ${paragraphs([company !== name && company && name, address])}
      <div class="fine">${reach(recipient)}${paragraphs([identifiers(recipient, locale)])}</div>
    </div>
  </section>`;
}

export function introduction({ content, schedule = [], note }: DocumentModel) {
  const { recipient, locale, title, siteAddress } = content;
  return markup`<div class="introduction">
    ${recipient && addressee(recipient, locale)}
    <div class="job">
      ${title && markup`<h2 class="subject">${title}</h2>`}
      ${facts('facts', [{ label: WORDING[locale].site, value: siteAddress }, ...schedule])}
    </div>
  </div>
  ${note && markup`<p class="note">${note}</p>`}`;
}
