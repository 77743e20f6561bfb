import type { Spellings } from './vocabulary';

const list = (words: string) => words.trim().replace(/\s+/g, '|');

/** Words that name no work. They are never taken for a typo, nor for something to put on a line. */
export const EVERYDAY_WORDS: Spellings = [
  list(`
    a ai as ont avons avez avait avaient aura aurait avoir être suis es sommes êtes été serait soit va vais vont allons allez aller
    ne n y me m te t se s c qu que lui eux moi toi soi cela ceci celui celle ceux celles là ici où ci tout toute tous tt très trop peu
    assez beaucoup tant tel telle quel quelle quelqu chose truc machin oui bonjour bonsoir salut merci cordialement svp stp plaît
    monsieur madame dame mamie papy gens famille couple voisin voisine locataire syndic agence mairie architecte copain ami frère sœur
    fille fils enfant bébé parent mari femme père mère maçon plombier électricien peintre carreleur menuisier couvreur plaquiste artisan
    collègue apprenti expert équipe entreprise société fournisseur chien chat voiture camion camionnette outil
    peut peux peuvent pouvez pourriez pourrait pouvoir doit dois doivent devoir sais sait savoir dit dis dire vu voir vois voit viens vient venir venu
    prendre pris appeler téléphoner envoyer récupérer chercher trouver retrouver regarder penser croire crois arriver partir sortir rentrer entrer
    rester attendre commencer continuer donner laisser parler expliquer noter oublier mesurer calculer préciser confirmer valider accepter
    accéder éviter profiter essayer aimer préférer décider hésiter choisir habiter louer vendre emménager acheter commander payer coûter
    lire lis écrire écouter remercier contacter joindre répondre recevoir revenir retourner tomber servir tenir tient utiliser travailler
    intervenir occuper gêner cacher séparer manquer suffit suffire dépend sembler ranger vider libérer marquer apporter amener
    devis chantier travaux travail boulot job affaire projet intervention prestation ligne poste option note info message mail photo visite
    question problème souci idée cas besoin possible possibilité urgent rapide rapidement facile difficile normal normalement classique standard
    simplement uniquement surtout vraiment exactement directement presque toujours jamais souvent parfois maintenant bientôt tôt tard vite
    ensemble partout ailleurs dessus dessous dedans loin droite gauche nord sud est ouest milieu centre coin angle bout bord fond bas arrière
    premier première deuxième second seconde troisième quatrième dernier dernière prochain prochaine suivant principal principale moyen moyenne
    aujourd hui demain hier matin midi soir nuit temps moment instant fin début date délai lundi mardi mercredi jeudi vendredi samedi
    janvier février mars avril mai juin juillet août septembre octobre novembre décembre hiver printemps automne annuel annuelle
    surface superficie dimension mesure cote métré métrage nombre totalité moitié reste partie endroit emplacement place espace niveau
    état qualité gamme modèle marque sorte forme sens point rue route village ville quartier adresse plain pied
    support perte chute marge supplément supplémentaire nécessaire compte accord moins mieux mal mauvais joli méchant vide plein pleine
    plat plate rond ronde léger légère lourd sale sec sèche humide chaud chaude froid froide libre accessible dégagé occupé habité meublé
    eau air pluie vent tempête orage gel soleil dégât sinistre effraction cambriolage vente achat location succession départ arrivée passage
    micro entrepreneur auto sous-traitance pro particulier commercial pendant selon dès lors sinon tandis quoi comment combien pourquoi
    échelle main tour étiquette carton paquet cousine ceinture partie portée sortie série ménage usage âge
    tenant livre prise-de-cotes prise-de-mesures prise-en-charge brut recto verso identique à-l'identique
    genre ok bon okay super parfait voici hop allez tiens bref etc cf ex nb ps re
  `),
  list(`
    am be been being has have had having ve ll d m re does did will would could should shall can cannot may might must going gonna go goes went got
    don doesn didn isn aren wasn won haven hasn couldn wouldn me us him mine yours myself itself who whom what why how there here as than
    very too quite really pretty bit lot lots much many most least enough such own else either again still yet ever even anyway probably
    possibly hopefully obviously exactly mainly mostly nearly properly well yes okay right hi hello hey dear thanks thank cheers regards kind mate
    chap guy lady woman bloke couple family neighbour tenant landlord agent friend wife husband son daughter mum dad kid child baby brother
    plumber electrician sparky builder painter plasterer roofer tiler carpenter joiner architect mairie council dog cat horse donkey sheep car van tool
    ring rang call phone text email send tell told said ask think thought know reckon see saw seen look find found forgot remember mean
    pop visit start begin stop try help let hope like love hate prefer decide choose chosen pick collect bring buy order pay sell rent live
    hold mind wonder seem happen arrive reach match suit measure measured work working came turn sit lying show mention note confirm discuss
    quote quotation estimate job project site thing stuff something anything everything everywhere somewhere item line option message photo
    question problem issue idea case possible urgent quick easy hard difficult normal usual standard basic plain simple proper odd ordinary regular
    now today tomorrow yesterday morning afternoon evening night time moment soon later early late asap weekday monday tuesday wednesday thursday friday saturday
    january february march april june july august september october november december winter spring summer autumn christmas annual yearly
    first second third fourth last main front back rear top bottom middle centre corner end edge left north south east west upper lower far
    surface dimension measurement amount half rest part piece place position space spot location way set kit range model brand quality condition state
    shape road street lane village town address holiday bad poor better best happy empty wet dry cold hot warm heavy dirty rough tight low
    water air rain wind storm frost sun damage burglary sale wastage offcuts cuts margin necessary
    micro entrepreneur while until during within per etc ps nb re ladder trestles tape button hand
    alone identical like-for-like
    planning shutting sitting setting getting letting
  `),
];
