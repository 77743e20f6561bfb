import type { Words } from './vocabulary';

/** The small words that shape a description. A word can be several cues. */
export const CUES = {
  // What joins or separates
  stop: [
    '.|;|!|?|point final|à la ligne|point à la ligne|nouvelle ligne|nouveau paragraphe|point virgule',
    '.|;|!|?|full stop|period|new line|next line|new paragraph|semicolon',
  ],
  plus: ['+|-|–|—|•|plus|tiret', '+|-|–|—|•|plus'],
  next: [
    'puis|ensuite|après|après ça|après quoi|et après|aussi|également|sinon|à la place|par contre|pour finir|d’abord|au passage|par-dessus|autre chose|dernière chose|deuxièmement|troisièmement|sans oublier|n’oublie pas|oublie pas|faut pas oublier|tant qu’on y est|tant qu’à faire|j’en profite pour|on en profite pour',
    'then|also|next|after that|afterwards|in its place|in their place|finally|lastly|first off|firstly|secondly|as well as|while we’re there|while I’m there|on top of that|last thing|other thing|not forgetting|while I’m at it|while we’re at it',
  ],
  and: ['et|&|ainsi que|ainsi qu', 'and|&|n|along with'],
  comma: [
    ',|(|)|virgule|mais|donc|alors|parce que|parce qu|car|vu que|puisque|du coup|ou|si|quand',
    ',|(|)|comma|but|so|because|cos|since|or|if|when|once|though',
  ],
  or: ['ou', 'or'],
  therefore: ['donc|du coup', 'so'],
  reason: [
    'mais|parce que|parce qu|car|vu que|puisque|si|quand',
    'but|because|cos|since|if|when|once|though',
  ],
  colon: [':|->|=>|→', ':|->|=>|→|colon'],
  with: ['avec|équipé de|muni de|av', 'with|w/|c/w|complete with'],
  subject: [
    'je|j|on|il|ils|elle|nous|tu|vous|ça|ca|qui|c’est moi qui|c’est nous qui',
    'I|we|you|they|he|she|it|that|which|I’ll|we’ll|I’m|we’re|I’d|we’d|they’d|she’d|he’d|let’s|please|to be|you’re|they’ll|she’ll|he’ll|they’re',
  ],
  pronoun: ['le|la|les|l|en', 'it|them|ones|those|these'],
  toDo: ['à|pour', 'to|to be|for'],

  // What introduces a noun
  definite: [
    'le|la|les|l|ce|cet|cette|ces|du|au|aux|mon|ma|mes|notre|nos|votre|vos|son|sa|ses|leur|tous les|toutes les|tout le|toute la|chaque|tout l|toute l|ttes les|ts les|tte la|tt le|tt l|ttes|tous|toutes',
    'the|this|these|those|my|our|your|his|her|their|its|all|all the|both|every',
  ],
  indefinite: ['un|une|des|du|quelques|plusieurs', 'a|an|some|another|a few|several|any'],
  several: ['des|quelques|plusieurs|tous les|toutes les|chaque', 'some|a few|several|all|all the|every'],
  theirs: ['son|sa|ses|leur|mon|ma|mes|notre|nos', 'his|her|their|my|our'],
  of: ['de|d|du|des', 'of'],
  madeOf: ['en|type|façon|style|finition|imitation|aspect', 'in|using|type'],
  at: ['à|@', 'at|@'],
  locative: [
    'dans|ds|sur|sous|à|au|aux|vers|chez|entre|contre|derrière|devant|depuis|jusqu|jusque|près|autour|au-dessus|au-dessous|en dessous|à côté|le long|en face|au pied|au niveau|au fond|au bout|au bord|en haut|en bas|à travers|par|via|pour|avant|suite|suite à|à cause|côté|comme|accès|en comptant|autour de|à proximité|près de',
    'in|on|onto|into|at|to|from|for|under|underneath|beneath|below|over|above|behind|beside|by|near|next to|between|around|round|along|across|through|thru|against|inside the|outside the|opposite|before|after|off|up to|down to|in front|on top|to match|where|via|like|due to|because of|access|counting|down the|up the|past|towards|throughout the|alongside|beyond|out of',
  ],
  readyFor: ['prêt à|prête à|prêt pour|prête pour|sur|sous|en vue de', 'ready for|ready to|on|over|under'],
  purpose: ['pour|afin de|concernant|au sujet de', 'for|to|about|regarding'],
  replacedBy: ['par|contre|pour|en|->|=>|→', 'with|w/|for|by|to|into|->|=>|→'],

  // What describes the site rather than asks for work
  is: [
    'est|sont|était|étaient|sera|seront|fait|font|mesure|mesurent|date|semble|a été|ont été',
    'is|are|was|were|s|measures|measuring|looks|seems|has been|have been|has|have|had',
  ],
  thereIs: [
    'il y a|y a|ya|c’est|ce sont|on a|j’ai|y en a|il y en a|j’en ai|nous avons',
    'there’s|there is|there are|it’s|it is|that’s|we’ve got|I’ve got|we have|it has|it’s got',
  ],
  old: [
    'ancien|ancienne|vieux|vieil|vieille|existant|existante|actuel|actuelle|actuellement|d’origine|vétuste|pour l’instant|pour le moment',
    'old|existing|current|currently|original|ancient|tired|dated|at the moment|at present',
  ],
  new: ['neuf|neuve|nouveau|nouvel|nouvelle|à neuf', 'new|brand new|fresh'],
  /** Work that is past, or only an idea. */
  notNow: [
    'l’an dernier|l’année dernière|l’an passé|l’hiver dernier|l’été dernier|à l’époque|ancien propriétaire|ont fait|a fait|avait fait|avaient fait|avais|vient de|viennent de|pensent|hésite|hésitent|parlé|un de ces jours|un jour peut-être|voulait|voulaient',
    'last year|last winter|last summer|years ago|also wanted|a while back|previous owner|thinking about|mentioned|some day|eventually',
  ],
  already: ['déjà|ont|avait|avaient|nu|nue', 'already|bare'],
  sound: [
    'déjà|existe|bon état|très bon état|sain|saine|nickel|ok|propre|prêt|prête|impeccable|dispo|disponible|conforme|est bon|est bonne|sont bons|sont bonnes|récent|récente|plan|plane|nu|nue|correct|correcte|ras|sur place|en attente|bonne état|en état|tient bien|solide|suffisant|a été fait|ont été faits|a été refait|sèche et plane|sec et plan',
    'already|sound|fine|ok|good condition|good nick|good order|is good|are good|ready|bare|in place|recent|done|alright|all right|solid enough|good enough|adequate|tested fine|serviceable',
  ],

  // What rules work out
  not: [
    'pas|sans|hors|sauf|ni|aucun|aucune|rien|à part|excepté|pas besoin|inutile|on garde|je garde|ils gardent|il garde|elle garde|garder|on conserve|conserver|on laisse|je laisse|laisser|en gardant|en conservant|on réutilise|s’occupe de|s’occupera de|s’occupera du|s’occupera des|s’occupe du|s’occupe des|s’occupent de|se charge de|se charge du|client fera|cliente fera|client fait|ils feront|après changement|après remplacement|après pose|après le changement|après la pose|suite au changement|suite changement|suite au remplacement|suite à la pose|hésite entre|hésitent entre|hésitait entre|hésitaient entre|plutôt que|au lieu',
    'no|not|t|without|w/o|excluding|excl|except|apart from|nor|neither|nothing|never|leave|keep|keeping|reuse|reusing|re-use|dont|doesnt|isnt|wont|ignore|leaving|no need|rather than|instead of|torn between',
  ],
  /** Denies the verb before it. */
  notAfterVerb: ['pas|ni|rien|aucun|aucune', ''],
  ruledOut: [
    'on y touche pas|on n’y touche pas|j’y touche pas|je n’y touche pas|ne pas toucher|pas touche|c’est pas moi|ce n’est pas moi|pas pour moi|c’est pas nous|pas mon lot|hors lot|hors devis|non compris|non comprise|non inclus|non incluse|pas compris|pas comprise|non prévu|exclu|exclue|on le laisse|on la laisse|on les laisse|on le garde|on la garde|on les garde|je le laisse|je la laisse|je les laisse|je le garde|je la garde|je les garde|ils le gardent|ils la gardent|ils les gardent|elle le garde|elle la garde|elle les garde|il le garde|il la garde|il les garde|conservé|reste en place|restent|reste tel quel|reste comme|s’en occupe|s’en occupent|s’en charge|s’en chargent|lui-même|elle-même|eux-mêmes|nous-mêmes|moi-même|par un autre|par autre|par d’autres|plus tard|l’année prochaine|l’an prochain|on verra|je le fais pas|je la fais pas|je les fais pas|on le fait pas|on la fait pas|on les fait pas|il en veut pas|elle en veut pas|ils en veulent pas|ils en veulent plus|il en veut plus|elle en veut plus|pas nous|par le locataire|qui la fait|qui le fait|qui les fait|la fera|le fera|les fera|la feront|par le client|par la cliente|par les clients|par client|par le propriétaire|par le proprio|c’est pas pour nous|c’est pas pour moi|pas pour nous|pas à moi|pas à faire|à leur charge|on n’en parle pas|attendra|attendront|plus tard|dans un second temps|à part|autre devis|devis séparé|reste|en l’état|offert|offerte|gratuit|gratuite|cadeau|non nécessaire|pas nécessaire|non concerné|non concernée|pas concerné|pas concernée|non demandé|à ne pas faire|déjà fait|déjà faite|en option|pas prévu|pas au programme|hors prestation|par ailleurs|refusé|refusée|écarté|pas retenu|non retenu|pas voulu|reporté|pas d’actualité|trop cher|trop chère|pas le budget|plus de budget|s’en occupe pas|m’en occupe pas|le feront|les feront|ils verront|il verra|elle verra',
    'stays|stay|staying|is not me|s not me|not mine|not my job|not included|excluded|by others|by other|someone else|somebody else|themselves|himself|herself|ourselves|next year|later on|at a later date|can wait|retained|remains|untouched|as is|not needed|not required|is doing|s doing|by client|by the client|by customer|by the customer|by owner|by the owner|by the owners|s not us|separate quote|another time|another day|for later|as they are|as it is|will keep|are keeping|free of charge|for free|no charge|waived|not necessary|not wanted|not part of|already done|n/a|out of scope|on hold|declined|refused|turned down|postponed|too dear|can’t afford|too expensive|s down to them|is down to them',
  ],
  byClient: ['par le client|par la cliente|par les clients', 'by the client|by the customer|by the owner'],
  someoneElse: [
    'maçon|plombier|électricien|peintre|carreleur|menuisier|couvreur|plaquiste|chauffagiste|cuisiniste|terrassier|charpentier|façadier|beau-frère|collègue|confrère|autre entreprise|autre artisan|autre boîte|ferronnier|serrurier|vitrier|paysagiste|pisciniste|ramoneur|solier|zingueur|élagueur|fumiste|poseur|constructeur',
    'plumber|electrician|sparky|builder|painter|decorator|plasterer|roofer|tiler|carpenter|chippy|joiner|kitchen fitter|brother-in-law|other firm|another firm|glazier|locksmith|landscaper|groundworker|scaffolder|blacksmith|main contractor',
  ],
  person: [
    'dame|monsieur|mari|femme|fils|fille|père|frère|gendre|voisin|voisine|locataire|copain|agriculteur|paysan|jardinier|eux|lui',
    'lady|chap|husband|wife|son|daughter|dad|brother|neighbour|tenant|landlord|farmer|friend|gardener|he|she|she’ll|he’ll|they’re|they’ll',
  ],
  cancel: [
    'laisse tomber|on laisse tomber|oublie|on oublie|annule|abandonné|ne pas chiffrer|le chiffre pas|la chiffre pas|les chiffre pas|le compte pas|les compte pas|le mets pas|les mets pas|finalement non|enlève ça',
    'forget|scrap|scratch|cancel|cancelled|dropped|do not quote|don’t quote|don’t price|never mind|leave that out|leave it out|leave that off|leave those off|leave those out|leave them off|leave them out|take that off|skip the',
  ],
  correction: [
    'non|pardon|enfin|plutôt|attends|attendez|en fait|finalement|je veux dire|je me trompe|je me suis trompé|je corrige|correction|rectification|je rectifie|oups|excuse|autant pour moi|au temps pour moi|disons|je recompte|j’ai recompté|j’ai remesuré|erratum|je dis une bêtise|je dis des bêtises|je dis n’importe quoi|qu’est-ce que je dis|qu’est-ce que je raconte|je voulais dire|je me suis planté|on arrondit à|j’arrondis à|arrondis à|arrondi à|arrondir à|plus exactement|pour être exact',
    'sorry|actually|I mean|make that|make it|hang on|hold on|wait|tell a lie|correction|rather|scratch that|scrap that|oops|my mistake|call it|nope|I meant|my bad|beg your pardon|what am I saying|miscounted|remeasured|strike that|change that to|on second thoughts|round it up to|round up to|round it to|rounded up to|rounded to',
  ],

  // Who supplies
  fitOnly: [
    'pose seule|pose seulement|pose uniquement|juste la pose|que la pose|uniquement la pose|seulement la pose|main d’œuvre seule|main d’œuvre uniquement|MO seule|MO uniquement|que la main d’œuvre|que de la main d’œuvre|juste la main d’œuvre|sans fourniture|hors fourniture|pas de fourniture|non fourni|non fournie|rien à fournir|rien à acheter|je fournis rien|je ne fournis rien|je fournis pas|je ne fournis pas|fais que poser|fais que la pose|j’ai qu’à poser|plus qu’à poser|hors matériel|hors matériaux|sans le matériel|sans les fournitures|sans la fourniture|uniquement la main d’œuvre|seulement la main d’œuvre',
    'labour only|labor only|fit only|fitting only|fix only|install only|installation only|lay only|laying only|just fitting|just the fitting|only fitting|just labour|just my labour|just the labour|only my labour|only labour|just my time|nothing to buy|nothing to supply|no materials|no parts|not supplying|excluding materials|only laying|just laying|hang only|hanging only|labour alone|excl materials|ex materials|materials not included',
  ],
  clientSupplies: [
    'fourni par|fournie par|fourni client|fournie client|fourniture client|fourniture par|stock client|matériel client|acheté|a acheté|ont acheté|achète|achètent|ont commandé|a commandé|déjà commandé|fait livrer|déjà livré|déjà sur place|du client|de la cliente|des clients|client fournit|cliente fournit|clients fournissent|il fournit|elle fournit|ils fournissent|qui fournit|qui fournissent|qui le fournit|qui la fournit|qui les fournit|qui les fournissent|l’a déjà|les a déjà|les ont déjà|l’ont déjà|elle a le|il a le|ils ont le|elle a les|il a les|ils ont les|client a le|client a la|client a les|à la charge du client|à sa charge|à leur charge|dans les cartons|m’a donné|m’a fourni|m’ont donné|m’ont fourni|me fournit|me les fournit|me le fournit|a le sien|a la sienne|a les siens|de récup|récupéré par|commandé par|livré par|déjà là|déjà chez|est sur place|sont sur place|en stock chez|qu’il a|qu’elle a|qu’ils ont|elle a la|il a la|ils ont la|elle l’a|il l’a|ils l’ont|ils les ont|elle les a|il les a|il a déjà le|il a déjà la|il a déjà les|elle a déjà le|elle a déjà la|elle a déjà les|ils ont déjà le|ils ont déjà la|ils ont déjà les|ils ont déjà l|elle a déjà l|il a déjà l|client a déjà le|client a déjà la|client a déjà les|cliente a déjà le|cliente a déjà la|cliente a déjà les|a déjà tout|ont déjà tout|cliente a le|cliente a la|cliente a les|achat client|ont pris leur|a pris son|a pris sa|a pris ses|ont pris leurs|fourn client|four client|matériaux client|matos client|qui le prend|qui la prend|qui les prend|qui les prennent|qui l’achète|qui les achète|leur propre|son propre|sa propre|ses propres|sont déjà sur place|est déjà sur place|sont dans le garage|sont livrés|déjà en leur possession|il a tout|elle a tout|ils ont tout|a pris le sien|proprio fournit|propriétaire fournit|bailleur fournit|dans son carton|dans leurs cartons|dans leur carton',
    'supplied by|provided by|bought|purchased|buying|has ordered|ve ordered|already ordered|customer supplied|client supplied|owner supplied|customer supplies|client supplies|owner supplies|customer supplying|client supplying|owner supplying|customer to supply|client to supply|they supply|they’re supplying|s supplying|is supplying|are supplying|s providing|is providing|customer has|client has|owner has|customer’s own|client’s own|clients own|their own|her own|his own|customer’s got|client’s got|they’ve got the|she’s got the|he’s got the|they have the|she has the|he has the|already on site|on site already|already delivered|gave me|given me|they’ve got them|she’s got them|he’s got them|they’ve got it|she’s got it|he’s got it|they’ve got their|she’s got her|he’s got his|they’ve got all|client provides|customer provides|owner provides|they’re providing|client to provide|free issue|s on site|are on site|is on site|ve already got|she’s already got|he’s already got|they already have|she already has|he already has|client already has|customer already has|theirs|hers|materials on site|tiles on site|2nd fix only|s ordered|s ordered the|s got her own|s sourced|sourced by|ve sourced|owner’s own|s chosen and bought|herself bought|spares|client’s materials|customer’s materials|materials by client|materials by customer|she’s getting the|he’s getting the|they’re getting the|client’s getting the|customer’s getting the|are in the garage|they’re sourcing|s sourcing|landlord supplies|landlord supplying|she supplies|he supplies|she’ll supply|he’ll supply|they’ll supply|they’ll provide|they provide|still in the box|still boxed|in its box|in their boxes',
  ],
  /** The client came by something. If it is what is being fitted, it needs no supplying. */
  obtained: [
    'a trouvé|ont trouvé|a chiné|ont chiné|a récupéré|ont récupéré|a reçu|ont reçu|a eu|ont eu|a ramené|ont ramené|a rapporté|ont rapporté|a déniché|ont déniché|d’occasion|leboncoin|le bon coin|sur internet|il leur en reste|il lui en reste|les paient|les paie|iront choisir|ira choisir|va acheter|vont acheter|achètera|achèteront|fournira|fourniront|commandera|commanderont',
    've picked up|s picked up|picked up|ve found|s found|s brought|ve brought|brought back|brought over|was given|were given|second hand|leboncoin|ebay|off the internet|job lot|turned up|has arrived|have arrived|they got|she got|he got|they ordered|she ordered|he ordered|will buy|left over|leftover',
  ],
  clientsMaterials: [
    'matériaux client|matériel client|matos client|fournitures client',
    'client’s materials|customer’s materials|materials by client|materials by customer|materials on site',
  ],
  speaker: [
    'je|j|j’ai|moi|mes soins|nos soins|c’est moi qui|c’est nous qui',
    'I|we|I’m|we’re|I’ve got|by me|by us',
  ],
  both: ['', 'both|all'],
  everything: [
    'tout|tout le matériel|le reste|tout le reste|a déjà tout|ont déjà tout',
    'everything|it all|all the materials|everything else|the rest',
  ],
  client: [
    'client|cliente|clt|propriétaire|proprio',
    'client|customer|owner|client’s|customer’s|owner’s|cust',
  ],
  supplyOnly: [
    'fourniture seule|fourniture uniquement|fourniture seulement|juste la fourniture|que la fourniture|sans pose|sans la pose|hors pose|pas de pose|livraison seule|je pose pas|je ne pose pas|posera lui-même|pose lui-même|poseront eux-mêmes|pose par le client',
    'supply only|just supply|just supplying|only supplying|no fitting|without fitting|not fitting|delivery only|fit it himself|fit them himself|fit it themselves|fit them themselves',
  ],
  labour: [
    'main d’œuvre|MO|mdo|m.o|taux horaire|tarif horaire|mon temps',
    'labour|labor|my time|day rate|hourly rate|daily rate',
  ],
  materials: [
    'fournitures|matériaux|matériel|matos|quincaillerie|consommables|petites fournitures|petit matériel|visserie|pièces détachées|la machine|l’appareil|marchandise|produit|raccords|accessoires|joints et raccords|petites pièces|fournitures diverses|petite fourniture',
    'materials|mats|parts|supplies|sundries|consumables|fixings|bits and pieces|bits and bobs|hardware|the unit|the machine|fittings|sundry items|odds and ends',
  ],
  theProduct: ['la machine|l’appareil', 'the unit|the machine'],
  included: [
    'compris|comprise|inclus|incluse|incl|dedans|dans le prix',
    'included|inclusive|incl|inc|thrown in|in the price',
  ],
  including: [
    'y compris|yc|y/c|incluant|comprenant|comprend|dont',
    'including|includes|incl|inc|that’s with|to include',
  ],

  // Prices
  exVat: [
    'HT|h.t|hors taxe|hors TVA|hors tax|or taxe|net|hors tasse|ache té|plus la TVA|+ TVA|plus TVA|TVA en sus|TVA en plus',
    'HT|ex VAT|exc VAT|excl VAT|excluding VAT|before VAT|plus VAT|plus the VAT|+ VAT|before tax|ex tax|excl tax|excluding tax|plus tax|net|without VAT|ex TVA|plus TVA|VAT on top|VAT extra|pre VAT|pre-tax|net of VAT|exclusive of VAT|before the VAT|nett',
  ],
  incVat: [
    'TTC|t.t.c|toutes taxes|toutes taxes comprises|taxes comprises|TVA comprise|TVA incluse|taxe comprise|toute taxe comprise|TVA dedans|té té cé',
    'TTC|inc VAT|incl VAT|including VAT|including the VAT|with VAT|with the VAT|VAT included|VAT inclusive|VAT inc|VAT incl|inclusive of VAT|include VAT|including tax|inc tax|incl tax|tax included|inc TVA|including TVA|VAT in|inc the VAT|includes VAT|includes the VAT|tax in|with tax|gross|incl TVA',
  ],
  vat: ['TVA|t.v.a|taux|taux réduit', 'VAT|TVA|v.a.t|tax|reduced rate'],
  noVat: [
    'pas de TVA|sans TVA|TVA non applicable|franchise de TVA|franchise en base|autoliquidation|auto-liquidation|non assujetti|exonéré de TVA|pas la TVA|pas assujetti|pas assujettie|pas soumis à la TVA|293 B|293B|autoliq|je facture pas la TVA|je ne facture pas la TVA|en franchise|net de TVA|net de taxe',
    'no VAT|no TVA|not VAT registered|VAT exempt|VAT free|zero rated|reverse charge|don’t charge VAT|not registered for VAT|non VAT registered|VAT not applicable|VAT n/a|below the VAT threshold|under the VAT threshold|293 B|zero VAT',
  ],
  lumpSum: [
    'forfait|forfaitaire|au forfait|ft|fft|prix ferme|prix global',
    'lump sum|flat|flat rate|flat fee|fixed|fixed price|fixed fee|forfait|lump',
  ],
  allIn: [
    'tout compris|tt compris|tout inclus|le tout|pour le tout|l’ensemble|pour l’ensemble|la totale|global|une seule ligne|en une ligne|sur une ligne|sur une seule ligne|en une seule ligne|prix global|forfait global|pour tout ça|pour la totalité|pour tout le chantier',
    'all in|all inclusive|the lot|for the lot|the whole thing|the whole job|the whole lot|for everything|for the job|one line|single line|as one line|on one line|for all of it|for all that|overall price|one price|all up',
  ],
  priced: [
    'prix|tarif|je prends|je lui prends|je leur prends|vends|facture|facturé|annoncé|coûte|coût|PU|montant|on s’est mis d’accord|je lui ai dit|je leur ai dit|convenu|je suis à|je le fais à|je la fais à|je les fais à|ça fera|ça vaut|vendu|revient à|je le compte|je la compte|je les compte|je demande|je lui fais|je leur fais|chiffre à|chiffré|je la facture|je le facture|je les facture',
    'price|priced|rate|day rate|hourly rate|daily rate|charge|charging|quoted|told them|told her|told him|cost|sell|selling|fee|agreed|shook hands on|I said|comes to|that’ll be|it’ll be|going to be|settled on|I’ve said|come to|comes in at|works out at|I’m asking|charged|quoted her|quoted him|quoted them|charge her|charge him|charge them|charging her|charging him|charging them',
  ],
  formerPrice: [
    'j’avais dit|je lui avais dit|je leur avais dit|j’avais annoncé|j’avais compté|j’étais à|d’habitude|au départ|j’ai dit|je lui ai dit',
    'I’d said|I had said|I’d quoted|I’d told them|normally|usually|originally|I said|told her|told him|told them',
  ],
  notCharged: ['au lieu|plutôt que|dont', 'instead of|rather than|down from|of which'],
  however: ['mais|finalement|non', 'but|no'],
  notMyPrice: [
    'budget|a eu un devis|ont eu un devis|autre devis à|concurrent|prix d’achat|l’a payé|a payé son|a payé sa|a payé ses|ont payé leur|les a payés|l’ont payé|a coûté|prime|aide|franchise de',
    'budget|had a quote|were quoted|was quoted|been quoted|cost price|paid|grant|excess',
  ],
  /** After another tradesperson. */
  othersPrice: [
    'demande|demandait|a demandé|leur a demandé|lui a demandé|prenait|voulait|a chiffré|a annoncé|était à',
    'wanted|asked|was asking|said|priced it at|came in at',
  ],
  hasPaid: ['a payé|avait payé|ont payé', ''],
  intermediateVat: ['taux intermédiaire|TVA intermédiaire|TVA rénovation|TVA réno', 'intermediate rate'],
  standardVat: ['taux normal|taux plein|TVA normale|TVA pleine', 'standard rate|full VAT|standard VAT'],
  dayRate: ['tarif journalier|prix de journée', 'day rate|daily rate'],
  hourRate: ['taux horaire|tarif horaire', 'hourly rate'],
  per: ['/|par|le|la|l|du|au', '/|per|a|an|the'],
  each: [
    'chacun|chacune|chaque|pièce|pce|l’unité|l’un|l’une|unitaire|par côté|par pan|de chaque côté|le passage|par passage|/passage|la visite|par visite|par intervention|le voyage|par voyage|la rotation|par rotation',
    'each|ea|apiece|a piece|a pop|a go|a time|a side|per side|each side|per visit|a visit|/visit|per load|per trip|per cut',
  ],
  forEach: ['par|chaque|/', 'per|each|every|/'],
  deposit: [
    'acompte|accompte|à la commande|à la signature|arrhes',
    'deposit|up front|upfront|in advance|on order',
  ],
  discount: ['remise|réduction|rabais|ristourne|geste commercial', 'discount|reduction'],

  // Measures
  by: ['x|×|*|par|sur|fois', 'x|×|*|by|times'],
  times: ['x|×|*|fois|qté|quantité', 'x|×|*|times|qty|quantity'],
  length: ['long|longueur|lg|linéaire|de développé', 'long|length|run|in length|span'],
  width: ['large|largeur|larg|de rampant|d’ouverture|de passage', 'wide|width|across|in width|up the slope'],
  height: [
    'haut|hauteur|hsp|htr|sous plafond|hauteur sous plafond|hauteur de plafond|de haut sous plafond|à l’égout|à la gouttière|mi-hauteur',
    'high|height|tall|going up|ceiling height|in height|to the eaves|at the eaves|to eaves|floor to ceiling|to the ceiling|half height',
  ],
  heightMark: ['h|HT', 'h|HT'],
  depth: ['profondeur|profond|prof', 'deep|depth'],
  thickness: ['épaisseur|épais|ép', 'thick|thickness|thk'],
  apex: [
    'à la pointe|au faîtage|au faîte|au sommet|au plus haut',
    'to the apex|at the apex|to apex|to the ridge|at the ridge|at the peak|to the peak',
  ],
  sizeMark: [
    'diamètre|diam|ø|DN|R|R de|classe|dosé à|cat|catégorie|section|calibre|NHL|IP|entraxe|maille|format|Uw',
    'diameter|dia|ø|DN|R|class|grade|gauge|NHL|IP|size',
  ],
  labelMark: [
    'années|numéro|n°|lot|bât|bâtiment|appt|R+|NF C|norme|tél|réf|code',
    'number|plot|block|ref|tel|code',
  ],
  timeOfDay: [
    'lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|demain|hier|ce soir|vers|rdv|rendez-vous|dès',
    'monday|tuesday|wednesday|thursday|friday|saturday|sunday',
  ],
  minus: [
    'moins|déduire|à déduire|déduis|déduit|déduction|en déduisant|en enlevant|tu enlèves|tu retires|soustraire',
    'minus|less|deduct|deducting|knock off|subtract|take away',
  ],
  total: [
    '=|en tout|au total|total|soit|ça fait|ce qui fait|à elles deux|à eux deux',
    '=|altogether|in total|total|in all|all told|that makes|between them|all together|combined',
  ],
  same: [
    'pareil|idem|même chose|la même|le même|même surface|même|de même|rebelote|même taille|même dimension|mêmes dimensions',
    'same|the same|same again|ditto|likewise|same thing|same area|same size',
  ],
  allRound: [
    'tout le tour|tout autour|le tour|périmètre|pourtour|périphérie|périphérique|4 côtés',
    'all round|all around|all the way round|all the way around|perimeter|right round|4 sides|round the edge',
  ],
  side: [
    'côté|pan|versant|face|tronçon|bande de|morceau|zone|partie|pente',
    'side|slope|pitch|face|elevation|section|stretch|runs of|lengths of|strips of|area',
  ],
  bothSides: [
    '2 faces|les 2 faces|des 2 côtés|les 2 côtés|de chaque côté|recto verso',
    'both sides|both faces|each side|either side',
  ],
  perSide: ['par côté|par pan|de chaque côté', 'a side|per side|each side'],
  frontAndBack: [
    'devant et derrière|avant et arrière|avant + arrière|av + ar|av et ar|av/ar|à l’avant et à l’arrière',
    'front and back|front + back|front & back|front and rear|front + rear|front & rear|back and front',
  ],
  sameOpposite: [
    'pareil derrière|pareil à l’arrière|pareil de l’autre côté|pareil en face|idem derrière|idem arrière|idem à l’arrière|idem de l’autre côté|autant derrière|autant à l’arrière|autant de l’autre côté|la même chose derrière|la même chose de l’autre côté',
    'same at the back|the same at the back|same at the rear|the same at the rear|same again at the back|same round the back|the same round the back|same on the other side|the same on the other side|same the other side',
  ],
  theOther: [
    'l’autre|le second|la seconde|le deuxième|la deuxième|la troisième',
    'the other|the other one|the second|the third',
  ],
  longSide: ['grand côté|côté long|dans la longueur', 'long side|longer side'],
  shortSide: [
    'petit côté|côté court|le fond|dans la largeur',
    'short side|shorter side|far end|bottom end|short end',
  ],
  worker: [
    'gars|personne|pers|ouvrier|compagnon|homme|bonhomme|technicien',
    'men|man|guys|lads|people|workers|of us|blokes',
  ],
  about: [
    'environ|env|un peu moins de|un peu plus de|au moins|plus ou moins|pas tout à fait|pas loin de|pas plus de|à peu près|~|en gros|approx|approximativement|grosso modo|bon|bonne|petit|petite|grand|grande|gros|grosse|autre|seul|seule|beau|belle|simple|juste|seulement|encore|bien',
    'about|approx|less than|no more than|at least|more or less|not quite|approximately|roughly|~|circa|say|maybe|good|small|little|big|large|other|more|extra|additional|further|whole|entire|just|only|nice|decent|odd|or so|ish',
  ],
  adverb: ['juste|seulement|encore|bien', 'just|only|say|maybe'],
  filler: [
    'euh|heu|bah|ben|hein|voilà|quoi|ah|oh|hum|bref|ouais|tu vois|en gros|genre|on va dire',
    'um|umm|uh|er|erm|ah|oh|hmm|yeah|you know|basically|sort of|kind of|let me see|let me think',
  ],
  away: ['', 'out|off|up|down|away'],

  /** Signs that a text is about something else than a job. */
  offTopic: [
    'allô|bisous|bises|chéri|chérie|comment je|comment on|comment faire|comment ça|où est|où sont|appli|application|logo|mot de passe|abonnement|mes devis|mes factures|la facture|assurance|comptable|urssaf|impôts|banque|rappel|rappeler|penser à|pense à|ne pas oublier|rdv|rendez-vous|test|essai|ça enregistre|baguette|courses|manger|déjeuner|dîner|resto|apéro|match|météo|anniversaire|dentiste|médecin|en retard|j’arrive|relancer|virement|contrôle technique|vidange du camion|gasoil|liste de courses|café|racheter|fournisseur demain|code portail|digicode est|attention au chien|clés sous|clé sous|je me gare|rappelez-moi|rappelle-moi|un stage|apprentissage|candidature|ma commande|joyeux|bouge pas',
    'testing|recording|reminder|remind me|remember to|don’t forget|note to self|how do I|how can I|where is|where do I|app|logo|password|subscription|my quotes|invoice|insurance|accountant|receipts|bank|dinner|lunch|pub|pint|milk|shopping|football|weather|birthday|dentist|doctor|running late|love you|see you|voicemail|call me|call back|chase|MOT|diesel|coffee|sandwich|hiya|it’s only me|quiz|traffic|on my way|ring me|ring you|call you|pick up|on the way|tell him|tell her|gate code|key under|beware of|apprenticeship|my order|my CV',
  ],
} as const satisfies Words;

export type Cue = keyof typeof CUES;

/** A full stop after one of these ends no sentence. */
export const ABBREVIATIONS = new Set(
  'mr mme mlle mrs dr st av bd env approx rempl remplt chgt chaud elec ext int diam dia larg lg ep prof no nr sq lin incl inc excl ex qte qty ref evac demol fourn dep inst rad chb ch bat'.split(
    ' ',
  ),
);
