import { distance } from 'fastest-levenshtein';
import { CHAINS, EVERYDAY_SPELLINGS, type Chain } from './chains';
import { ADDRESS, LEGAL_FORM, type Mention } from './header';
import { bestOf } from './scoring';
import { anyOf, lettersOf } from './words';

const SPELLINGS = CHAINS.flatMap((chain) =>
  chain.spellings.map((spelling) => ({
    chain,
    letters: lettersOf(spelling),
    pattern: anyOf(spelling),
    isEveryday: EVERYDAY_SPELLINGS.has(spelling),
  })),
);
type Spelling = (typeof SPELLINGS)[number];

const LOGO_ROWS = 4;
/** « Café du Carrefour », « face à Lidl ». */
const LANDMARK = /\b(?:du|de la|face|face a|pres de|derriere|parking|galerie|gare)\W*$/;

/** A logo may take two rows, lose a letter, or gain one from its emblem. */
function isLogoOf({ letters, isEveryday }: Spelling, logo: string): boolean {
  if (logo === letters) return true;
  if (letters.length >= 5 && logo.slice(1) === letters) return true;
  return !isEveryday && letters.length >= 7 && distance(logo, letters) <= (letters.length >= 11 ? 2 : 1);
}

function isNamedIn({ pattern, isEveryday }: Spelling, { folded }: Mention): boolean {
  const start = isEveryday ? -1 : folded.search(pattern);
  if (start < 0) return false;
  const address = folded.search(ADDRESS);
  return (address < 0 || address > start) && !LANDMARK.test(folded.slice(0, start));
}

/** The chain that the receipt names nearest its top. */
export function findChain(mentions: Mention[]): { chain: Chain; atTop: boolean } | undefined {
  const found = mentions.flatMap((mention, index) => {
    const { folded, row, atTop } = mention;
    const alone = lettersOf(folded.replace(LEGAL_FORM, ''));
    const logos =
      atTop && row < LOGO_ROWS ? [alone, alone + lettersOf(mentions[index + 1]?.folded ?? '')] : [];
    return SPELLINGS.flatMap((spelling) => {
      const isExact = logos.includes(spelling.letters) || isNamedIn(spelling, mention);
      if (!isExact && !logos.some((logo) => isLogoOf(spelling, logo))) return [];
      return [
        {
          chain: spelling.chain,
          atTop,
          score: (isExact ? LOGO_ROWS : 0) - row + spelling.letters.length / 100,
        },
      ];
    });
  });
  const best = bestOf(found, ({ score }) => score);
  // « Carrefour Market » says more than « Carrefour ».
  const fuller = found.find(
    ({ chain }) => best && chain !== best.chain && chain.name.includes(best.chain.name),
  );
  return fuller ?? best;
}
