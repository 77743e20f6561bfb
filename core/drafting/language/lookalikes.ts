import type { Locale } from '../../text/locale';
import { lazy } from '../lazy';
import { tokenize } from './tokens';

/** Words in their own right that look or sound like a trade word, and so are never corrected into it. */
const LOOKALIKES: Record<Locale, string> = {
  fr: `
    adopter aimanté appareil apparence balance berger bloquer boisson bordeaux boulon caisse central chaleur chanter
    chargement chaussée chercheur citer citron classer clavier climat collier complément compléter complexe composé
    compositeur condensat conduire connecter contrer coton courage cuisinier cuisson débiteur débord décalage
    déceler décor découle déménageur démontrer dérapage détaillé entamer espagnol évaluation évaluer extrait
    facturer fausse fiente figurer flotte forêt fourneau fringue fruit généreux glisser gravité horizon importe impose inférieur interdit italien
    lait livret marc marre mélanger mobiliser montagne montre montrer organe ouvert paiement part partent
    patient pelé pharmacien pigeon pistolet pivot plateau platine plomb plonger porc portait portent porter poulet profil quart
    rapporté récolter recourir reculer relocation relouer renfoncement repart revendre salaire sang saut scolaire sent souffre
    statut tailleur teint traîner trait traiteur trancher triangle verser vidéo violent virage volaille
  `,
  en: `
    balloon battle bearing bedding bidding breath broad browsing cabin charged charter chassis chest climate
    climb closest colour concert conduct connector copying contrast count counter court cubic deadline decrease delivery engineer
    fabric faculty filing finned flash float flood flower garbage grain groove hammer healing heather highway
    hitting horizon infection insect interval invest joining leading leasing lending letter lightning logging
    longer machine magnet manner mental million misting multiple officer packing payment planner printing
    programme projection protest provider racing radical recovery relying research resort retail retreat
    sailing sampling seating seeing seeking seller shipped shooting shorter speed spelled spelling stacking status stream
    stripe studying thread thumb ticket tough trapping unlock
  `,
};

const lookalikes = lazy(
  (language: Locale) => new Set(tokenize(LOOKALIKES[language], language).map(({ key }) => key)),
);

export const isLookalike = (key: string, language: Locale): boolean => lookalikes(language).has(key);
