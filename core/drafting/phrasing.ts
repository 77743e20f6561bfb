import { formatNumber } from '../money/format';
import type { Locale } from '../text/locale';

const fr = {
  perPair: 'la paire',
  fitting: 'pose',
  labour: (work: string) => `Main-d’œuvre\u00a0: ${work}`,
  including: (list: string) => `, y compris ${list}`,
  listing: (list: string) => `\u00a0: ${list}`,
  and: ' et ',
  otherWork: 'Travaux divers',
  renovation: (room: string) => `Rénovation ${room}`,

  waste: (percent: number) => `${percent}\u00a0% de chutes`,
  packs: (count: number, size: string) => `soit ${count} × ${size}`,
  lessVat: (price: string, rate: string) => `${price} TTC, moins la TVA à ${rate}`,

  assumedQuantity: (quantity: string) => `Quantité non précisée\u00a0: ${quantity} comptés par défaut.`,
  assumedHeight: (height: string) => `Hauteur non précisée\u00a0: ${height} comptés par défaut.`,
  fromFloorArea: (area: number) =>
    `Calculé d’après ${formatNumber(area, 'fr')} m² au sol, pour une pièce carrée.`,
  fromMeanWall: 'Calculé d’après la longueur moyenne des murs de la pièce.',
  pricedAs: (work: string) => `Prix estimé d’après un ouvrage voisin (${work})\u00a0: à vérifier.`,
  assumedSize: 'Taille non précisée\u00a0: un modèle courant est compté.',
  unusualQuantity: 'Quantité inhabituelle pour ces travaux\u00a0: à vérifier.',
  unusualPrice: 'Prix très éloigné des prix courants\u00a0: vérifiez le montant et son unité.',
  doubtfulWork: (words: string) =>
    `«\u00a0${words}\u00a0»\u00a0: non chiffré. Ajoutez une ligne si c’est un travail à prévoir.`,
  unusedFigure: (words: string) =>
    `«\u00a0${words}\u00a0»\u00a0: ce chiffre n’est repris sur aucune ligne, à vérifier.`,

  askArea: (work: string) => `${work}\u00a0: quelle surface, ou quelles dimensions\u00a0?`,
  askLength: (work: string) => `${work}\u00a0: quelle longueur, en mètres\u00a0?`,
  askVolume: (work: string) => `${work}\u00a0: quel volume, ou quelles dimensions\u00a0?`,
  askCount: (work: string) => `${work}\u00a0: combien faut-il en compter\u00a0?`,
  askExtent: (work: string) => `${work}\u00a0: quelle quantité (nombre, longueur ou surface)\u00a0?`,
  askTime: (work: string) => `${work}\u00a0: combien de temps, en heures ou en jours\u00a0?`,
  askHeight: (work: string) => `${work}\u00a0: quelle hauteur, en mètres\u00a0?`,
  askSize: (work: string) => `${work}\u00a0: quelle taille, ou quelles dimensions\u00a0?`,
  askOutput: (work: string) => `${work}\u00a0: quelle puissance, ou quelle surface à chauffer\u00a0?`,
  askCeilingHeight: 'Quelle est la hauteur sous plafond, en mètres\u00a0?',
  askCondition: 'Sur cette photo, dans quel état est le support\u00a0?',
  conditions: ['Bon état', 'Quelques reprises', 'Très abîmé'],
  askAccess: 'Sur cette photo, comment accède-t-on à la zone de travail\u00a0?',
  accesses: ['Facilement', 'Accès difficile', 'En hauteur'],

  foundAreas: (areas: string) => `Surfaces lues sur le plan\u00a0: ${areas}`,
  foundRating: (rating: string) => `Lu sur la plaque\u00a0: ${rating}`,
  foundAnswer: (answer: string) => `Votre réponse sur cette photo\u00a0: ${answer}`,
  foundNothing: 'Aucun texte utile au devis sur cette photo.',
};

const en: typeof fr = {
  perPair: 'per pair',
  fitting: 'installation',
  labour: (work) => `Labour: ${work}`,
  including: (list) => `, including ${list}`,
  listing: (list) => `: ${list}`,
  and: ' and ',
  otherWork: 'General works',
  renovation: (room) => `${room} renovation`,

  waste: (percent) => `${percent}% for cuts`,
  packs: (count, size) => `so ${count} × ${size}`,
  lessVat: (price, rate) => `${price} with tax, less VAT at ${rate}`,

  assumedQuantity: (quantity) => `No quantity was given: ${quantity} assumed.`,
  assumedHeight: (height) => `No height was given: ${height} assumed.`,
  fromFloorArea: (area) => `Worked out from ${formatNumber(area, 'en')} m² of floor, for a square room.`,
  fromMeanWall: 'Worked out from the mean length of the room’s walls.',
  pricedAs: (work) => `Estimated from similar work (${work}): please check the price.`,
  assumedSize: 'No size was given: a common model is priced.',
  unusualQuantity: 'An unusual quantity for this work: please check it.',
  unusualPrice: 'Far from the usual price: check the amount and its unit.',
  doubtfulWork: (words) => `“${words}”: not priced. Add a line if this is work to be done.`,
  unusedFigure: (words) => `“${words}”: this figure is on no line, please check it.`,

  askArea: (work) => `${work}: what area, or what dimensions?`,
  askLength: (work) => `${work}: what length, in metres?`,
  askVolume: (work) => `${work}: what volume, or what dimensions?`,
  askCount: (work) => `${work}: how many?`,
  askExtent: (work) => `${work}: how much of it (number, length or area)?`,
  askTime: (work) => `${work}: how many hours or days?`,
  askHeight: (work) => `${work}: what height, in metres?`,
  askSize: (work) => `${work}: what size, or what dimensions?`,
  askOutput: (work) => `${work}: what output, or what area to heat?`,
  askCeilingHeight: 'What is the ceiling height, in metres?',
  askCondition: 'In this photo, what condition is the surface in?',
  conditions: ['Good condition', 'Needs some repairs', 'Badly damaged'],
  askAccess: 'In this photo, how is the work area reached?',
  accesses: ['Easily', 'Difficult access', 'At height'],

  foundAreas: (areas) => `Areas read from the plan: ${areas}`,
  foundRating: (rating) => `Read from the plate: ${rating}`,
  foundAnswer: (answer) => `Your answer about this photo: ${answer}`,
  foundNothing: 'No text in this photo helps the quote.',
};

/** The sentences that the engine writes, in the quote's language. */
export const phrasing = (locale: Locale): typeof fr => (locale === 'fr' ? fr : en);
