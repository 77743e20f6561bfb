import type { Locale } from '../../text/locale';
import type { Reading, Task } from '../jobSheet';
import { quote } from '../reading/ownWords';
import { chooseKinds, type LikelyKind } from '../network/chooseKinds';
import type { Network } from '../network/network';
import { tagWords, type TaggedText } from '../network/tagWords';
import type { Scan } from '../reading/scan';
import { withRoomSides, withSoundFactors } from './factors';
import { unusedFigures } from './leftOver';
import { marksIn } from './marks';
import { mentionsIn, type ClaimingMention } from './mentions';
import type { FigureRole, Mark } from './piece';
import { tasksOf, vatRateIn } from './tasks';

/** The network's reading, with all that tells how sure it is. */
export interface LearnedReading extends Reading, TaggedText {
  marks: Mark[];
  pieces: (ClaimingMention & LikelyKind)[];
}

/** The network's stages in order: what each word is, which words go together, and what they ask for. */
export async function readByNetwork(
  scan: Scan,
  ruled: readonly Task[],
  locale: Locale,
  network: Network,
): Promise<LearnedReading> {
  const { text, language } = scan;
  const read = await tagWords(scan, ruled, network);
  const marks = marksIn(read.tagged, scan);
  const kinds = await chooseKinds(read, await mentionsIn(read, marks));
  const pieces = kinds.map((piece) => withSoundFactors(withRoomSides(piece), read.words));
  const ofPieces = new Set(pieces.flatMap((piece) => piece.marks));
  const rates = marks.filter(({ role }) => role === 'vat');
  const percentOf = (wanted: FigureRole) =>
    marks.findLast(({ role, value }) => role === wanted && value <= 100)?.value ?? null;
  return {
    ...read,
    marks,
    pieces,
    tasks: tasksOf(pieces, { text, language, locale }),
    unusedFigures: unusedFigures(marks, pieces, read.words, text),
    exclusions: marks.filter(({ role }) => role === 'excluded').map((mark) => quote(mark.words, text)),
    vatRate: vatRateIn(rates.length === 1 ? rates : rates.filter((mark) => !ofPieces.has(mark))),
    depositPercent: percentOf('deposit'),
    discountPercent: percentOf('discount'),
  };
}
