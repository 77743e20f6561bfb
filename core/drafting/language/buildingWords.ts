import type { Vocabulary } from './vocabulary';

/** The words that every trade uses. The idea `named` marks a thing whose own name is worth printing. */
export const BUILDING_WORDS: Vocabulary = {
  actions: {
    want: [
      'faut|reste à|reste plus qu’à|faudra|faudrait|falloir|veut|veulent|voudrait|voudraient|voudrais|voudrions|souhaiter|préfère|préfèrent|souhaiterais|souhaiterions|aimerait|aimerais|aimerions|aimeraient|besoin|prévoir|prévois|prévoit|chiffrer|compter|mettre|faire|passer|demander|devis pour|partir sur|part sur|pars sur|appliquer|application|finir|terminer|refermer en|amener|apporter|apport|rêve de|rêvent de|ont envie|a envie|cherchent|il lui faut|proposer|partent sur|optent pour|opte pour|a choisi|ont choisi',
      'want|need|would like|d like|require|allow|allow for|quote for|price for|price up|put|do|get|give|go with|go for|looking for|apply|finish|use|sort|sort out|fancy|prefer|re after|s after|is after|are after|hoping for|asked for|asking for|keen on|thinking of|interested in|rang about|enquiry for|going for|they’re after|we’re after|they’d like|she’d like|he’d like|we’d like|I’d like',
    ],
    take: ['', 'take|taken|pull'],
    fit: [
      'poser|pose|reposer|repose|installer|installation|instal|install|mise en place|mettre en place|remettre|tirer|tirage|dérouler|équiper|implanter|encastrer|coller|intégrer|étaler|mise en œuvre|pose + mes|pose et mes|pose + mise en service|pose et mise en service|remise en place|remettre en place|boulonner|réinstaller|remettre à l’identique|visser',
      'fit|install|installation|lay|laid|relay|put in|put down|run in|run a|run new|refit|roll out|go down|stick|spread|fit and commission|install and commission|install + commission|installation and commissioning|fitting and commissioning|going in|fit out|screw on|stick down|nail up|put back|reinstall|re-fit|re-lay|bring in|drop in|bang in|chuck in|pop in|stick in|down with|second fix|bolt down',
    ],
    'fit added': ['ajouter|ajout|rajouter|rajout', 'add'],
    supply: ['fournir|fourniture|fourn|livrer', 'supply|provide|deliver'],
    'fit supply': [
      'fourniture et pose|fournir et poser|fourni posé|fournie posée|fourni et posé|fournie et posée|fournis et pose|fourniture pose|fourniture + pose|fourniture et installation|f+p|f&p|f/p|fp|f et p',
      'supply and fit|supply & fit|supply + fit|supply and install|supply & install|supply and installation|supply and lay|supply & lay|supply + lay|supply and hang|supply and fix|supplied and fitted|supplied & fitted|supplied + fitted|supplied and laid|supplied + laid|supplied and installed|s+f|s&f|s/f|s+l|s&i|supply + fix|supply + hang|supplied and fixed|made and fitted|make and fit|supplied and applied|supply and apply|supply and erect',
    ],
    replace: [
      'remplacer|remplacement|changer|changement|rempl|remplt|rplt|remp|chgt|chgmt|échanger|échange|renouveler|transformer|transformation',
      'replace|replacement|change|swap|swap out|renew|renewal|upgrade|switch out|convert|conversion|repl|change over|rerun|re-run|cut out and replace',
    ],
    redo: [
      'refaire|réfection|rénover|rénovation|réno|remettre à neuf|remise à neuf|moderniser|recouvrir|réhabiliter|couvrir',
      'redo|redone|re-do|renovate|renovation|refurbish|refurb|refurbishment|do up|revamp|remodel|remodeling|remodelling|makeover|reno|recover|re-cover',
    ],
    build: [
      'créer|création|construire|construction|réaliser|réalisation|fabriquer|fabrication|bâtir|édifier|élever|couler|coulage|aménager|aménagement|façonner|confectionner|confection|maçonner|élévation|pose et fabrication',
      'build|built|create|construct|construction|make|form|erect|pour|cast|fabricate|make up',
    ],
    hang: [
      'accrocher|accrochage|fixer|fixation|suspendre',
      'hang|hung|mount|wall-mount|put up|fix up|fix them to|fix it to|fix to|screw to|anchor',
    ],
    assemble: ['monter|montage|assembler|assemblage', 'assemble|assembly|put together'],
    connect: [
      'raccorder|raccordement|brancher|branchement|alimenter|câbler|rebrancher|piquage sur|repiquage sur|se piquer sur|me repique sur|repiquer sur',
      'connect|connection|plumb in|wire in|wire up|hook up|reconnect|tee off|tee into|spur off',
    ],
    remove: [
      'déposer|dépose|enlever|enlèvement|retirer|retrait|démonter|démontage|arracher|arrachage|virer|supprimer|suppression|décoller|décollage|décollement|casser|démolir|démolition|démol|dégager|ôter|faire sauter|faire tomber|péter|détruire|piocher|piochage|décroûter|décroûtage|neutraliser|neutralisation|sortir l’ancien|sortir l’ancienne|désinstaller|aspirer|débrancher|bazarder|mettre à nu|piquer|piquage|sors l’ancien|sors l’ancienne|sors le vieux|sors la vieille|sort l’ancien|sort l’ancienne|sort le vieux|sort la vieille|doit partir|qui saute|qui dégage|décrocher|desceller|buriner|burinage|déclouer|dévisser|dégommer|foutre en l’air|mettre par terre|mettre à la benne|se débarrasser|déshabiller|descendre le vieux|descendre la vieille|descendre l’ancien|descendre l’ancienne',
      'remove|removal|take out|take up|take off|take down|taken out|taken up|taken off|taken down|rip|rip out|gut|rip up|rip off|strip|strip out|strip off|lift|pull up|pull out|pull down|tear out|tear down|knock down|knock out|demolish|demolition|dismantle|break up|break out|get rid of|hack off|hack|chip off|come out|come off|come up|steam off|disconnect|uplift|grub out|grub up|dig up|bag up|decommission|suck out|vacuum out|smash out|knock off the|chisel off|cap off|cut away|scrape up|take away the old|ditch|has to go|have to go|needs to go|s coming out|chop out|cut out and remove|up with|out with|strip back to brick|rip down|pull off|peel off|sledge out|kango|kango out|unscrew|prise off|scrape away|bin the|bring down|steamed off',
    ],
    'remove superseded': [
      'à la place du|à la place de|à la place des|à la place d|en remplacement du|en remplacement de|en remplacement des|en remplacement d',
      'in place of',
    ],
    repair: [
      'réparer|réparation|répar|dépanner|dépannage|reprendre|reprise|remettre en état|remise en état|restaurer|restauration|refixer|recoller|resceller|rescellement|consolider|redresser|rafistoler|colmater|retaper|ressouder|recaler|recrocheter|raccommoder|rattraper|rattrapage|remettre d’aplomb|remettre droit|remettre d’équerre|raccrocher|greffe|greffer',
      'repair|mend|fix|patch|patch up|restore|restoration|refix|rebed|re-bed|reset|resecure|secure|straighten|overhaul|reinstate|put right|put straight|re-fix|re-secure|reattach|re-attach|stick back|glue back|refasten|re-erect',
    ],
    rebuild: [
      'remonter|remontage|reconstruire|reconstruction|rebâtir',
      'rebuild|rebuilt|re-build|put back up|build back up',
    ],
    strengthen: ['renforcer|renforcement|renfort|moiser|moisage', 'strengthen|reinforce|sister'],
    move: ['déplacer|décaler|déporter|bouger|déménager', 'move|relocate|shift|reposition|resite|reroute'],
    clean: [
      'nettoyer|nettoyage|nett|laver|lavage|décrasser|brosser|brossage|dégraisser|dégriser|dégrisage|dégraissage|récurer|décrassage|dépoussiérage|désinfecter|désinfection|basse pression|shampouiner',
      'clean|clean out|clean down|wash|scrub|brush off|brush down|deep clean|wash off|hose down|steam clean|shampoo|disinfect',
    ],
    'clean pressure': [
      'karcher|kärcher|karchériser|nettoyage haute pression|nettoyage HP|lavage haute pression|lavage HP|nettoyeur haute pression|coup de karcher|car cher',
      'pressure wash|jet wash|jetwash|power wash|karcher|pressure clean|soft wash',
    ],
    adjust: [
      'régler|réglage|ajuster|ajustage|ajustement|dégripper|graisser|débloquer|déblocage|graissage|décoincer|mise en jeu|mettre en jeu|donner du jeu|remise en jeu|huiler les gonds|réaligner',
      'adjust|adjustment|ease|realign|rehang|free up|unstick|lubricate|ease and adjust|re-align|free off|re-hang',
    ],
    service: [
      'entretenir|entretien|réviser|révision|maintenance|contrôler|contrôle|vérifier|vérification|visite annuelle|passage annuel|visite d’entretien|contrat d’entretien|contrôle annuel|check-up|inspection|inspecter|tester',
      'service|maintain|maintenance|check|check over|once over|annual check|annual visit|safety check|inspect|inspection|service contract|test the|test and inspect',
    ],
    treat: ['traiter|traitement|pulvériser|pulvérisation', 'treat|treatment'],
    open: ['ouvrir|ouverture', 'open|open up|opening|gain entry|knock'],
    drill: [
      'percer|percement|perçage|carotter|carottage|carotteuse|forer',
      'drill|core|core drill|core out|diamond drill',
    ],
    cut: [
      'couper|coupe|découper|découpe|recouper|scier|tronçonner|sciage|disquer',
      'cut|cut out|saw|cut to size|cut through',
    ],
    widen: [
      'agrandir|agrandissement|élargir|élargissement|prolonger|rallonger|rehausser|surélever',
      'widen|enlarge|extend|raise|lengthen',
    ],
    motorise: ['motoriser|motorisation|automatiser|automatisme', 'motorise|motorize|automate|automation'],
    craft: [
      'sculpter|graver|gravure|dorer|dorure|souder|soudure|forger|patiner|cintrer|sceller|scellement|reproduire|adapter|modifier|modification|remettre en route|remise en route|remise en service|sécuriser|inverser|prise d’empreinte|lettrage|remodeler|incruster|incrustation|retailler|recercler|rempailler|électrifier|marqueter|ciseler|étamer',
      'carve|engrave|gild|weld|forge|reproduce|adapt|modify|alter|recommission|rig|rig up|stand back up|set up|splice|scarf in|inlay|signwrite|sign write|electrify|recut|re-cut|sculpt|upholster|re-web|let in|stencil',
    ],
  },
  things: {
    wall: [
      'mur|pan de mur|murs intérieurs|maçonnerie|murs et cloisons',
      'wall|feature wall|masonry|accent wall|party wall',
    ],
    ceiling: ['plafond|plaf|plfd|plafd', 'ceiling≈the sealing|clg|ceil'],
    floor: [
      'sol|par terre|revêtement de sol|revêtement de sol souple|revêtement existant|ancien revêtement',
      'floor|flr|flooring|floor covering|subfloor',
    ],
    roof: ['toit|toiture|couverture', 'roof|roofing|roof covering|rooves'],
    facade: [
      'façade|pignon|mur extérieur|murs ext',
      'facade|gable|gable end|gable wall|outside wall|exterior wall|external wall|frontage|front of the house|outside of the house',
    ],
    terrace: ['terrasse|plage de piscine|tour de piscine|patio', 'terrace|pool surround'],
    'terrace paving': ['', 'patio'],
    path: [
      'allée|chemin|cheminement|accès garage|trottoir|descente de garage|accès voiture|voie d’accès|chemin d’accès|entrée de garage|bateau d’accès',
      'path|pathway|footpath|drive|driveway|track|walkway|garden path|parking space|turning area',
    ],
    slope: [
      'rampant|sous-pente|sous pente|combles aménagés|combles aménageables|sous toiture|sous les toits|entre chevrons|mansarde',
      'roof slope|sloping ceiling|between the rafters|between rafters|under the rafters|skeiling|pitched ceiling|vaulted ceiling',
    ],
    joint: ['joint|jointure', 'joint|seam|join'],
    crack: [
      'fissure|lézarde|microfissure|faïençage|fendillement|craquelure',
      'crack|cracking|hairline crack',
    ],
    hole: ['trou|impact|éclat', 'hole|dent|ding'],
    panel: ['panneau|plaque', 'panel|sheet'],
    board: ['lame|planche|latte', 'board|plank'],
    motor: ['moteur|opérateur', 'motor|opener'],
    pump: ['pompe', 'pump'],
    pool: ['piscine|spa|jacuzzi', 'pool|swimming pool|hot tub'],
    'wall named': ['allège', 'spandrel'],
  },
  qualities: {
    wood: [
      'bois|pin|sapin|douglas|mélèze|châtaignier|hêtre|frêne|peuplier|acacia|red cedar|autoclave|pin traité|épicéa|okoumé|merisier|orme|robinier',
      'timber|wood|wooden|pine|softwood|larch|chestnut|beech|cedar|douglas|spruce|treated pine|redwood|whitewood|tanalised|pressure treated|accoya|elm',
    ],
    'wood hardwood': [
      'chêne|ipé|teck|bois exotique|cumaru|noyer|padouk|bambou|iroko|sipo|movingui|moabi|wengé|merbau|jatoba',
      'oak|hardwood|ipe|teak|walnut|iroko|bamboo|sapele|meranti|mahogany|balau|merbau',
    ],
    hardwood: ['', ''],
    manMade: [
      'MDF|médium|mélaminé|contreplaqué|médium à peindre|MDF à peindre|prépeint',
      'MDF|melamine|primed MDF',
    ],
    pvc: ['PVC|plastique', 'PVC|uPVC|plastic'],
    aluminium: ['aluminium≈alu', 'aluminium≈aluminum≈alu≈ali≈ally'],
    metal: [
      'métal|métallique|acier|fer|fer forgé|inox|galva|galvanisé|corten|laiton|bronze',
      'metal|steel|iron|wrought iron|stainless|stainless steel|galvanised|corten|galv|bronze|mild steel',
    ],
    castIron: ['fonte', 'cast iron'],
    zinc: ['zinc', 'zinc'],
    copper: ['cuivre', 'copper'],
    composite: ['composite|bois composite', 'composite'],
    stone: [
      'pierre|pierre naturelle|granit|pierre de taille|moellon|tuffeau|meulière|calcaire|quartz|pierre reconstituée|pierres apparentes|grès des Vosges|schiste|basalte|pierre bleue|pierre du pays',
      'stone|natural stone|granite|limestone|sandstone|stonework|quartz|rubble stone|yorkstone|york stone|basalt|flint',
    ],
    glass: ['verre|vitré|verre trempé', 'glass|glazed'],
    lime: ['chaux|chaux-chanvre', 'lime|lime mortar'],
    resin: ['résine|époxy|sol coulé', 'resin|epoxy'],
    clay: ['terre cuite', 'terracotta|clay'],
    electric: ['électrique≈élec|motorisé', 'electric≈electrical≈elec|motorised|powered'],
    manual: ['manuel|à manivelle', 'manual'],
    gas: ['gaz|propane', 'gas|LPG|propane'],
    fuelOil: ['fioul|fuel|mazout', 'oil|oil-fired|fuel oil'],
    pellet: ['granulés|pellets', 'pellet'],
    solar: ['solaire', 'solar'],
    solid: ['massif', 'solid'],
    sliding: ['coulissant', 'sliding'],
    hinged: ['battant|pivotant', 'hinged|swing'],
    wallHung: ['suspendu', 'wall-hung|suspended|wall-mounted'],
    recessed: ['encastré|encastrable', 'recessed|built-in|concealed|flush-mounted|integrated'],
    surfaceMounted: ['en saillie|en applique|apparent', 'surface-mounted|surface mount|exposed'],
    double: ['double', 'double≈dbl|twin'],
    single: ['', 'single'],
    thermostatic: ['thermostatique≈thermo', 'thermostatic'],
    smart: [
      'connecté|sans fil|programmable|wifi|pilotable|pilotage à distance',
      'smart|wireless|programmable|wifi|app controlled|bluetooth|RF',
    ],
    bespoke: ['sur mesure', 'bespoke|made to measure|custom|custom-made|purpose-made'],
    glued: [
      'collé≈pose collée≈collé en plein|encollé|au MAP',
      'glued≈glued down≈glue down≈bonded≈stuck down|fully stuck|fully bonded|dry back',
    ],
    floating: ['flottant|clipsable|clipsé|à clipser|clic', 'floating|click'],
    moistureProof: [
      'hydro|H1|plaque verte|hydrofugé|hydrofuge|pièce humide|pièces humides|résistant à l’humidité',
      'moisture-resistant|MR|green board|moisture board|water-resistant|moisture proof',
    ],
    acoustic: [
      'phonique|acoustique|antibruit|anti-bruit|isophonique|antivibratile|anti-vibratile|insonorisant|désolidarisé|phoniquement|acoustiquement',
      'acoustic|soundproofed|sound board|sound deadening|anti-vibration',
    ],
    fireproof: [
      'coupe-feu≈CF|ignifugé|réfractaire|plaque rose|PPF|M0|pare-flamme',
      'fire-rated|fireproof|refractory|fire-resistant|pink board|FD30|FD60|fire check',
    ],
    decorative: ['décoratif|déco', 'decorative'],
    colour: [
      'blanc≈blanche|blanc cassé|noir|gris|anthracite|gris anthracite|beige|bleu|vert|rouge|jaune|taupe|crème|marron|ton pierre|ocre|clair|foncé|incolore|chromé|rose|vert sauge|vert d’eau|terracotta|grise|orange|violet|mauve|bordeaux|kaki|ivoire|grège|doré|argenté|bleu canard|bleu nuit|gris perle|gris clair|vieux rose|vert amande|vert olive|couleur sable|ton sable|coloris sable|teinte sable|rouge basque|coloré|RAL',
      'white|off-white|black|grey|gray|anthracite|beige|blue|green|red|yellow|cream|brown|magnolia|chrome|brass|dark|purple|pink|orange|navy|sage|sage green|teal|ivory|taupe|charcoal|gold|silver|pale|brilliant white|duck egg|olive green|buff|coloured|RAL',
    ],
    named: [
      'milieu de gamme|haut de gamme|entrée de gamme|extra-plat|antidérapant|antigel|rectifié|demi-ronde|vertical|horizontal|LED|monophasé|triphasé|réversible|oscillo-battant|fibré|lessivable|graphité|taloché|gratté|stéatite|naturel|étanche|thermique|européen|isoplane|alvéolaire|postformé|A2P|2P+T|pose droite|sans bride|assorti|imitation parquet|imitation bois|imitation pierre|imitation béton|effet béton|effet bois|kraft|à condensation|condensation|instantané|lisse|fixe|quart tournant|droit|dépose totale|pose en rénovation|pose en réno|en rénovation|en réno|pose en applique|pose en tunnel|ingélif|anti-condensation|racines nues|enroulable|anti-humidité|ballon intégré|ECS intégrée|ballon incorporé|enterré|filaire|nervuré|ondulé|brossé|émaillé|martelé|dépoli|feuilleté|argon|âme pleine|à âme pleine|arrondi|mixte|canalisable|hybride|basse température|haute température|inverter|silencieux|magnétique|PMR|surélevé|armé|classe 4|hydraulique|rétro|à l’ancienne|semi-rigide|adossé|autoportant|bioclimatique|ajouré|individuel|à détection|à détecteur|à frein de chute|concentrique|barre et écharpe|petits carreaux|à petits carreaux|barreaudage|barreaudage vertical|plombant|chevillé|à gorge|pleine masse|marin|caréné|normalisé|rainuré|plissé|tressé|brasé|bicomposant|hexagonal|crépusculaire|haute sécurité|champêtre',
      'mid-range|top of the range|low-profile|non-slip|anti-slip|frost-proof|rectified|half-round|vertical|horizontal|LED|single-phase|3 phase|reversible|washable|natural|weatherproof|thermal|close-coupled|rimless|matching|wood effect|stone effect|oak effect|freestanding|condensing|ledge and brace|ledged and braced|panelled|anti-snap|heavy duty|breathable|tongue and groove|t&g|flexible|straight|dimmable|keyed alike|bare root|reclaimed|quarter turn|corrugated|brushed|frosted|toughened|laminated|obscure|argon|solid core|hollow core|shaker|veneer|veneered|ogee|torus|bullnose|chamfered|curved|arched|slimline|designer|soft close|back-to-wall|low temperature|high temperature|magnetic|riven|tumbled|concentric|ductable|dusk to dawn|comfort height|dual flush|dual fuel|double panel|cushioned|loop pile|twist pile|shaker style|food-grade|striped|bunded|foil backed|intumescent|durable|contract|adjustable|buried|automatic|moulded|high security|oil-filled',
    ],
  },
  states: {
    outdoor: ['extérieur|ext|dehors', 'outside|outdoor|exterior|external|ext|outdoors'],
    indoor: ['intérieur|int', 'inside|indoor|interior|internal|int|indoors'],
    onWall: ['mural', ''],
    whole: [
      'complet|complète|total|intégral|entier|entière|entièrement|complètement|toute la maison|de A à Z|général',
      'complete|full|completely|throughout|whole house|top to bottom',
    ],
    broken: [
      'cassé|HS|mort|foutu|percé|fendu|fêlé|pourri|abîmé|endommagé|usé|rouillé|fissuré|vermoulu|effondré|écroulé|tombé|arraché|manquant|grillé|brisé|descellé|décollé|envolé|fatigué|noirci|moisi|écaillé|cloqué|lâché|hors service|dégradé|sonnent creux|déplacé|glissé|embué|gelé|éclaté|fichu|cuit|flingué|nase|naze|bouffé|mangé|rongé|défoncé|fracturé|tordu|gondolé|gonflé|bombé|troué|crevé|effrité|s’effrite|s’écaille|se décolle|se décollent|cloque|part en morceaux|tombe en ruine|en ruine|en fin de vie|rendu l’âme|a rendu l’âme|affaissé|s’affaisse|tassé|sonne creux|ébréché|rayé|brûlé|fondu|oxydé|corrodé|poreux|branlant|branle|branlent|délabré|esquinté|bousillé|jauni|après dégât des eaux|dégât des eaux|DDE|se soulève|se soulèvent|déformé|saccagé|encrassé|menace de tomber',
      'broken|dead|cracked|rotten|rotted|damaged|worn|rusty|rusted|shot|knackered|blown|collapsed|fallen|missing|smashed|split|loose|slipped|perished|wormy|came down|gone|mouldy|flaking|peeling|misted|failed|had it|packed up|packed in|chipped|snapped|come down|wrecked|ruined|past it|falling apart|leaning|sagging|frozen|come away|come loose|come off the wall|hanging off|swollen|warped|buckled|bowed|crumbling|crumbled|spalled|spalling|corroded|burnt out|burned out|melted|scratched|hollow|wobbly|wobbles|sunk|sunken|blown down|blew down|blown off|on its last legs|given up|died|kaput|bust|busted|beyond repair|condemned|eaten|rusted through|fallen off|fell off|fallen down|torn|threadbare|worn out|forced|water damaged|water damage|overflowed|brittle|crumbly|blistered|rusting|wobbling|flooded',
    ],
    faulty: [
      'en panne|panne|bloqué|coincé|grippé|frotte|frottent|ferme mal|ferment mal|ferme plus|ne ferme plus|marche plus|marche pas|ne marche plus|fonctionne plus|ne fonctionne plus|ne fonctionne pas|chauffe plus|ne chauffe plus|remonte plus|défectueux|grince|disjoncte|saute|démarre plus|coulisse mal|dur à fermer|voilé|plus d’eau chaude|fait plus d’eau chaude|pas d’eau chaude|plus de chauffage|plus de courant|répond plus|ne répond plus|s’allume plus|ne s’allume plus|s’ouvre plus|ne s’ouvre plus|tourne plus|tourne dans le vide|fait du bruit|entartré|déraillé|descend plus|ne descend plus|ne remonte plus|ne ferme pas|ferme pas|chauffe pas|ne chauffe pas|fait plus de froid|ne fait plus de froid|refroidit plus|se met en sécurité|se met en défaut|en défaut|code erreur|siffle|dysfonctionne|déconne|fait des siennes|sonne plus|ne sonne plus|aspire plus|n’aspire plus|ne tourne plus|reste froid|restent froids|grésille|clignote|sautent|coince|coincent|monte plus|ne monte plus|ne démarre plus|démarre pas|fonctionne mal|marche mal|ne marche pas|bourdonne|glougloute',
      'faulty|stuck|jammed|sticking|sticks|rubbing|rubs|catching|binding|not working|won’t work|doesn’t work|stopped working|won’t close|won’t shut|playing up|tripping|trips|squeaky|creaking|breakdown|seized|noisy|won’t start|won’t lock|won’t open|won’t turn|stiff|dropped|no hot water|no heating|no power|losing pressure|not heating|not closing|not locking|won’t fire|won’t heat|off its track|furred up|squeaks|squeak|creaks|creaky|buzzing|buzzes|hums|humming|flickering|flickers|error code|fault code|locking out|keeps tripping|not cooling|stone cold|won’t go up|won’t come down|won’t flush|not flushing|won’t light|on the blink|jamming|dragging|won’t latch|blowing warm|blows warm|won’t stop filling',
    ],
    leaking: [
      'fuit|fuient|fuyard|goutte|qui coule|fuyant|suinte|pisse|gouttent|coule en permanence|coule tout le temps|coule sans arrêt|prend l’eau|perd de l’eau|a fui',
      'leaking|leaky|dripping|drips|weeping|keeps running|seeping|weeps|running constantly|won’t stop running|letting water in|letting in water|leaked|keeps filling|keeps dripping',
    ],
    added: ['', ''],
    superseded: ['', ''],
    pressure: ['haute pression|HP', 'high pressure'],
  },
};
