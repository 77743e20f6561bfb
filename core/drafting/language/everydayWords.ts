import type { Spellings } from './vocabulary';

const list = (words: string) => words.trim().replace(/\s+/g, '|');

/** Words that name no work. They are never taken for a typo, nor for something to put on a line. */
export const EVERYDAY_WORDS: Spellings = [
  list(`
    a à-l'identique à-peine a-priori abandonner abord abordable aboyer absent absolument accéder accepter
    accessible accident accord accueil accueillir achat acheté-ça acheté-l'appartement acheté-la-maison
    acheter acheteur acompte acquéreur actif activité admettre ado adorable adorer adresse affaire affirmer
    affreux afin AG agacer âge âgé âgée agence agent agir agréable ai aide aider aille ailleurs aimable aimer
    aîné aînée ainsi air airbnb aisé allemand aller allergique allez allons allure amazon ambiance
    amélioration améliorer ami amitié an anglais anglaise angle angoisse animal annonce annoncer annuel
    annuelle anticiper août apparaître apparemment appel appeler apprendre apprenti approcher appuies appuyer
    après-midi apriori archi architecte argent arranger arrêt arrêter arrière arrière-cour arrivée arriver
    artisan as asc ascenseur aspect asseoir assez association assumer assurer assureur asthmatique atteindre
    attendre attention attraper aube aujourd auquel aura aurai auraient aurait auront aussitôt autant auto
    autoliq automatique automatiquement automne autorisation autoriser autrefois autrement avaient avais
    avait avance avancer avant-hier avenir averse avertir avez avis avocat avoir avons avouer avril ayant
    baigner bail bailleur baisser banlieue banquier baptême baraque barque bas base basique basse bateau
    bâtisse battre bazar beau-père beaucoup beaux-parents bébé belge belle-fille belle-mère belle-sœur
    bénéfice besoin bête bêtement bêtise bientôt biscornu bizarre blague blesser boire bon bonjour bonsoir
    bord bordel bosser bouche-à-oreille boue boulanger boulot bourg bourrasque bout boutique bras bref brico
    bricole bricoler bricoleur bricoleuse brisis brochure brouette broutille bruit brut bruyant bruyante buée
    but c ça-marche-comme ça-marche-pour ça-porte ça-tombe-bien cacher cachet cadeau cadet caillent cailler
    calculer calme cambriolage cambrioler camion camionnette campagne camping canicule canne capable caprice
    carrément carton cas casier casse-tête casto castorama cata catalogue catastrophe cauchemar cause caution
    ceci céder ceinture cela célibataire celle celles celui centrale centre centre-ville cependant certain
    certaine certainement certifier ceux cf chaleur chaleureux chance chantier chapelle charge charger
    charmant charmante chasseur chat château chaud chaude chauffer chef chèque cher chercher chère cheval
    cheville chèvre chic chien chipoter choisi-par choisir choix chômage chose chute ci cimetière clairement
    classique climat clinique club cogner coiffeur coiffeuse coin colis collectionneur collège colline
    colocataire combien commande commander commencer comment commerçant commercial commun commune compagne
    comparer compliqué comprendre compromis compte compteur concerné concierge confiance confirmer conforama
    confort congé congés conjoint connais connaissait connaissent connaît connaître connu conseil conseiller
    considérer constamment constater contacter content contente continuer contraire contrat contrebas conv
    convaincre convalescence convenir convenu copain copine copro copropriété cordialement corps correspondre
    corvée cosy cote coucher coule-de-source couleurs coup coup-de-cœur couple courant courant-d'air courir
    courrier court courte cousin cousine coûter coûteux crade cradingue craindre craquer crèche crédit
    créneau crier croirait croire crois croit croquis crue cuire cuisson curé dame danger dangereux
    dans-le-cadre danse date dater davantage de-bonne-taille déambulateur debout débrouiller début décembre
    décès décider déco décorateur décoratrice découvert dedans déduit déduite défaut définitivement dégagé
    dégât degré dégueulasse dehors délai déloger demain demande demandé-par déménagement déménageur demeure
    démodé dénivelé départ dépasser dépêcher dépend dépense dépôt déranger dernier dernière dernièrement dès
    descend descendent descendre descends descendu désert désolé désormais dessin dessiner dessous dessus
    détail détester deuxième devais devait devenir devenu devez devient deviner devis devis-ce-soir devoir
    devra devrait devront diag diagnostiqueur différence différent différente difficile dimension dingue dire
    direct directement directeur dis disais disait discuter disent disparaître distance dit divers diviser
    divorce divorcé divorcer docteur dois doit doivent dommage donner dorénavant dormir dort dos dossier
    douce doucement douillet doute douter doux droite drôle drôlement dur dure durée durer eau échantillon
    échelle échouer école écolo économie économies économique écouter écrire écrit effectivement effet effort
    effraction égal église élégant élevé élève éleveur embêtant embêter emménagement emménager emplacement
    employé emprise emprunt en-fauteuil en-plan enceinte enchères encombré endormir endroit énerver enfant
    enjamber ennui ennuyer énorme enregistrer ensemble entendre enterrement entier entouré entre-temps
    entrepreneur entreprise entrer envie environnement envisager envoyer épicier époque épouse épuré équipe
    erreur es escabeau espace espèces espérer esquisse essayer essentiel est esthétique estimation estimer
    établir étant état état-des-lieux etc été êtes étiquette étouffant étranger être étroit étroite étudiant
    eux éventuel éventuellement évidemment éviter ex exact exacte exactement exemple exigeant exigeante
    exiger exigu expatrié expert expertise expliquer exposé exposer exposition exprès extrêmement facile
    facilement facteur faible faim faisaient faisait faisant fallait fameux famille fatigue fauché faute
    fauteuil-roulant femme férié ferme ferment fermeture fermier feront fête fêter feu février fiche fier
    fierté figure fille fils fin final finale financement flasher fleuriste fois fonction fonctionner fond
    force forcément forêt formalité forme fort forte fou foudre fourgon fournisseur foutoir fraîcheur frais
    franchement fréquent frère fric frigo frileuse frileux froid froide fumeur futur future gadoue gaffe
    gagner galère gamin gamme garagiste garantie garçon garder gardien gare garer gâteau gauche gel gendarme
    gêner genou genre gens gentil gentiment gérant gérer geste gestionnaire gîte glacial glaciale glauque
    gosse goût grand-mère grand-père grandir gratuit grave grêle grimper guère habitant habitation habité
    habiter habitude habitué habituel hanche handicapé hasard haute héberger héritage hériter héritier
    hésiter heureusement hic hideux hier histoire hiver hollandais honnêtement honte hop hôpital horreur
    horrible hôtel hôtelier hui humide ici idéal idéalement idée identique image imaginer immédiat immense
    immo impayé implantation important importante impossible imprévu imprimante inauguration inconnu
    indemnisation indiquer infirmière info information initialement inondation inondé inquiet inquiéter
    insister instagram instant instituteur institutrice intact intempérie intempéries interdit intéresser
    internet intervenir intervention intimité inventaire inverse investisseur invité inviter ira irai irait
    iront isolé j'attends jamais jambe janvier jeu jeudi jeune job joindre joli jouer jouet journal joyeux
    juger juillet juin jumeaux jurer justement kiné kit kitsch là lac laid laide laisser langue lapeyre
    laquelle largement laser leboncoin léger légère légèrement lendemain lent lentement lequel leroy lesquels
    lever libérer libre lieu ligne limite lire lis liste litige livraison livre locataire locatif location
    locaux loger logique loin lointain longtemps look lors lorsque lotissement louer lourd loyer lubie lui
    lumineux lundi lycée m machin madame magazine magnifique mai mail main maintenant maire mairie majorité
    mal malade malgré malheureusement maman mamie maniaque manière manifestement manoir manquer marchander
    marcher mardi marge mari mariage marier marque marquer marre mars matin matinée mauvais maximum me mec
    méchant meilleur meilleure mémé ménage mener menu merci mercredi mère mériter message mesure mesurer
    métier métrage métré meublé miauler micro midi mieux mignon milieu mince minimum minuit mis mise
    mise-en-vente misère mistral mitoyen moche modèle moderne modeste moi moins moitié molette moment monde
    monopente monsieur montagne morceau mot moto mouillé moulin mourir mouton moyen moyenne multiple musée
    musique mutation n naissance naissance-prévue naître nature nb ne nécessaire négocier neige nettement
    neveu nickel nièce niveau noël nom nombre nombreux non-destructif non-destructive nord normal normale
    normalement notaire notamment note noter nounou nourrir nouvelle-ligne-de-devis novembre nuit nul objet
    obligatoire obligé obtenir obtenu occasion occupant occupé occuper octobre odeur œil offrir oiseau ok
    okay ombre oncle onéreux ont opération option orage ordinaire ordinateur ordre organiser orienté original
    oser où oublier ouest oui outil outre ouvert ouverte paie paiement paient paniquer papa papy pâques
    paquet paraître parce pardonner parent parfait parfaitement parfois parisien parisienne parler parmi
    parole part partager partent participer particulier particulière particulièrement partie partir partira
    partout passage passé patient patienter patron patronne pause pauvre payer pays peine pencher pendant
    pénible penser pentu pépé pépin perdre père période permettre permis pers personnel persuader perte
    petit-fils petite-fille petits-enfants peu peur peut peut-être peuvent peux pharmacien photo pied
    pinailler pinterest pire piste place plain plaindre plaire plaisait plaisanter plaisir plaît planifier
    planning plat plate plein pleine pleurer pleut pleuvoir pluie plupart pognon poids poil point pointilleux
    pompier port porte-à-porte porte-monnaie portée possibilité possible poste poule pourquoi pourra
    pourraient pourrait pourriez pourront pourtant pousser poussière pouvait pouvez pouvoir pratique
    pratiquement précédent précis précise préciser préférence préférer premier première prenait prend prendre
    prennent présence présent présenter presque pressé presser prestation prétendre prêter prévenir prévenu
    prévu prier principal principale principalement principe printemps pris prise-de-cotes prise-de-mesures
    prise-de-tête prise-en-charge privé privée pro probable probablement problème prochain prochaine
    prochainement proche prof professionnel profiter programme programmer projet promener promettre promo
    promoteur proposer proposition proprement propriété prospectus provisoire provisoirement prudent ps
    public publique puer puisse puissent qu qu'on-fournit qualifié qualité quartier quasi quasiment quatrième
    que que-j'achète que-je-fournirai que-je-fournis que-je-prends quel quelconque quelle quelqu question
    quitter quoi quotidien raconter radin radine rafale raffoler raide raison raisonnable râler ramener rang
    rangée ranger rapide rapidement rappelez rappelle rapport rare rarement ras-le-bol rater ratio ravissant
    re réagir réalité récemment réception recevoir recoin reçoit recommander reconnaître rectangle
    rectangulaire recto reçu récupérer réduire rééducation réel réellement référence referme réfléchir
    refuser regarder région règle regretter régulier régulièrement rejoindre relevé-de-cotes relever
    relocation relouer remarque remarquer remboursement remercier remise-en-eau remorque remplir rencontrer
    rende rendre rendu renfoncement renoncer renseigner rentable rentrée rentrer réouverture repas repasser
    repérer répéter répondeur répondre réponse reporter repos repousser représenter réserver résidence
    résident résonner respecter responsable ressembler restaurateur reste rester résultat retard retenir
    retient retour retourner retraite retraité retrouver réunion réussir rêve réveiller revenir revente rêver
    reviendrai reviens revient revoir riche rigoler ringard risque risquer rivière rocade rôle rond ronde
    rouler route rue ruiner rustique s sacré sacrément sais saison sait salarié sale salut samedi sans-arrêt
    sans-doute santé satisfait sauver savait savent savoir schéma se sec sèche sécheresse second secondaire
    seconde secrétaire secteur sécurité sel selle selon semaine-prochaine sembler sens sent sentir séparer
    septembre seraient serait série sérieux sert servent service servir siècle signaler signer silence
    simplement sinistre sinon site situation situé sms sobre société sœur soi soient soigné soigneusement
    soin soir soirée soit soldes soleil solution sombre sommes sonner sors sort sorte sortent sortie sortir
    souci souligner sous-traitance souvenir souvent soyons spacieux spécial spéciale spécialement splendide
    sport squatter ST stade stage stagiaire standard stock stocker stp stresser su subvention succession sud
    suffire suffisamment suffit suggérer suis suit suivant suivre sujet super superbe superficie supermarché
    supplément supplémentaire support supporter supposer sûr sûre sûrement surface surlendemain surprise
    surtout surveiller svp sympa syndic système t tâche tandis tant tante tantôt tapis tard tarder tas te
    technique tel téléphone téléphoner télétravail telle tellement témoin température tempête temps tenant
    tenir tentative tenter tenu tergiverser terme terne terrasson terrible terriblement tête texte texto
    thune tiennent tiens tient timide toi tomber ton tonton tôt totalement totalité toucher toujours tour
    touriste tourner tous toussaint tout toute toutefois tradi traditionnel traditionnelle tranquille
    tranquillement tranquillité transpirer transport travail travailler travaux travers traverser trébucher
    très triste tristounet troisième tromper trop trouille troupeau trouver truc tt tuto typique
    une-ligne-à-part unique uniquement urgence urgent usage usine utile utiliser va vacances vacancier vache
    vachement vais valeur validé-par valider vallée valoir vaut veille vélo vendeur vendeuse vendre vendredi
    venir vent vente venu venue verglas véritable vérité verra verrai verront version verso veuf veuve
    victime vide vider vie vieillir vieillot viendra viennent viens vient vigne vigneron vilain vilaine
    village ville vis-à-vis visible visiblement visite visiter visiteur vit vite viticulteur vivent vivre
    voici voie voient voir voire vois voisin voisinage voisine voit voiture voler volontiers volume vont vote
    voulaient voulait voulu voyage vrai vraie vraiment vu vue week-end whatsapp y youtube zone-piétonne zut
  `),
  list(`
    abandon able absolutely accept accident account actual address adjuster admit advice advise afford
    affordable afraid afternoon afterward again age agent ages ago agree ahead aim air airbnb alive allergic
    almost alone always am amazing amazon american amount angry animal anniversary annoying annual answer
    anxious anybody anyone anything anyway anywhere apart apparently appear appearance appointment appreciate
    approve april architect aren argue arrange arrive as asap ask assessor assume asthmatic attention auction
    august aunt autumn available average avoid aware awful awfully awkward baby back bad badly baker barely
    bargain basic be beautiful become been bees begin being belgian believe belong bend beneath benefit
    besides best bet better bill bills bird birth bit blame bloke boat bog-standard boiling book bored boring
    borrow boss bother bottom bought bought-the-house bought-the-place bought-the-property box boy boyfriend
    brand breakfast brico brief bright brilliant bring british brits brittany brocante brochure brother
    brought budget bump bunch burglary burgle business busy butcher button buy buyer cafe call calm came camp
    campsite can cannot car care careful carefully caretaker carry case cash castorama cat catalogue catch
    caught cause celebrate cemetery centre century certain certainly chance chap chapel character charming
    chat chateau chatting cheap cheaper cheers chemist cheque chicken child children chilly choice choose
    chosen christening christmas chuffed church claim classic cleaner clearly clever climb close closure club
    cluttered coast cold colleague collect collector come comes comfortable comment commercial committee
    common company compare complain completion computer concern condition confirm consider constantly contact
    continue contract contractor cook cool cope corner correct cosy could couldn council country couple
    course cousin cow crack-on cracking-on cramped crazy cry cul-de-sac curious cuts d dad daily damage damn
    dance danger dangerous date daughter dawn deal dear decade december decide definitely delay delighted
    depend describe design desperate detail developer did didn die difference different difficult dimension
    dims dingy direct directly dirty disabled disaster discover discuss distance divorced doddle does doesn
    dog don donkey dordogne dose doubt downpour drab draughty draw drawing dreadful dream dress drink drought
    dry due during dutch earlier early easily east easter easy eat ebay echo economical edge effort either
    elderly elegant else email emailed employee empty end engineer england english enjoy enough enquire
    entirely entrepreneur equal escaped especially estate estimate etc even evening event eventually ever
    everybody everyone everything everywhere evidently exact exactly example excellent expat expats expect
    expense expensive explain extension-lead extension-leads extremely eye eyesore facebook fact faff fail
    fair fairly fall family fancy far farm farmer fast father favourite february fed fed-up feel fellow felt
    fiance fiddly figure final find fire firm first folk follow food forest forever forgot fortnight
    fortunately fortune forward found fourth frail france frankly free freeze freezing french fri friday
    friend friendly front frost frosty fun funeral funny furious fussy future gale general generally
    gentleman gently german getting ghastly girl girlfriend given glad gloomy go goes going golf gonna
    goodness gorgeous got grandad grandchildren granddad granddaughter grandfather grandkids grandma
    grandmother grandparents grandson granny great grew grim grotty grow grown grumble grumpy guess guest
    gust gutted guy had hail hairdresser half half-term halfway hamlet hand handy happen happily happy
    harbour hard hardly has hasn hassle hate have haven having head headache heap hear heard heat heatwave
    heavy held hello help here hey hi hideous hill him hold holiday holidaymaker home homes honest honestly
    hoover hope hopefully hopeless horrible horse host hot hotel how however hubby huge hurry hurt husband
    idea ideal ideally identical imagine important impossible improve in-laws include incredibly indeed
    information inherit initially insist instagram instead insurer interested investor invite ireland irish
    isn issue item itself january job joke judge july jump june keen kept kettle kid kind kindly kit knee
    kneel knew know known ladder lady lake land landlord lane lapeyre laptop laser last late lately later
    laugh lawyer layout leaflet learn least leboncoin left leg leroy let letting life lightning like
    like-for-like likely limit line list listen literally live ll load loaded loan local location lodger
    london look lose lost lot lots loud love lovely low lower luckily lucky lunchtime lying m mad made
    magazine main mainly mairie major manage manager manky many march margin market marry massive match mate
    matter maximum may mayor me mean meant meantime meanwhile measure measured measurement meet meeting
    mention merchant mess message messy micro middle midnight miffed might mind mine minimum minor miss
    missus mistake mistral moan mobility model modern moment mon monday money month monthly moon morning
    mortgage most mostly mother mother-in-law mountain move-in mozzies much mud mum must myself naff nag name
    nan narrow nasty nb nearby nearly neat neatly necessary neighbour nephew nervous newborn news nicely nick
    niece night nightmare nobody noise non-destructive none normal normandy north notaire note notice
    november now nowadays nowhere nuisance nurse obvious obviously occupant october odd offcuts offer often
    okay old-fashioned online operation opinion option order ordinary organise originally otherwise outskirts
    overall overnight owe own paced paid pain palaver parent paris parisian part particular particularly
    partly partner party pass patient pattern pay payment payout pdf peace peaceful peg pension per perfect
    perhaps perishing permanently permission permit person personal pet phone phoned photo pick picky piece
    pile pinterest pity place plain plan planning play pleased plenty pls point poky pony poor poorly pop
    popular posh position possible possibly post-it postpone power practical prefer pregnant present
    presumably pretty previous pricey priest printer privacy private probably problem professor profit
    project promise proper properly proud ps public publican pupil puppy purchaser puzzle qualifies quality
    query question quick quickly quid quiet quite quotation quote rain ran rang range rare re reach read real
    realise really rear reason reasonable received recently receptionist reckon recommend rectangle
    rectangular redundancy refill refuse regards regular regularly relax remain remember rent reopening reply
    report request rescue resident rest result retire retired retirement return right ring river road rough
    roughly row rule run rush rustic safely safety said sailing sale sample sat saturday save savings saw
    saying scared schedule school scotland scottish screwfix scruffy sea season second see seem seen sell
    seller send sense sent september serious seriously set setting settle seventies shabby shady shall
    shambles shape share sharp sheep shoes short shortly should shout show shutting sick sight similar simple
    simply sister sit site sitting situ situation sketch skint sleep slight slightly slow slowly smell smelly
    snow sold solicitor somebody somehow something sometimes somewhere son soon sooner sore south space
    spacious spain spare speak special specially spend spoke spoken spot spring stand standard start state
    station steal steep stepladder still stink stinks stood stop stop-filling storm straightaway strange
    street stressed strong student stuff stuffy stumble stunning style suburb succeed such suddenly suggest
    suit suitable summer sums sun supermarket suppose supposedly sure surface surprise surveyor swear sweet
    sweltering system ta talk tape taste tatty tba tbc teacher team teatime technically teenager tell
    temporarily tenant terrible terribly test text texted than thank thankfully thanks theirs there thin
    thing think third thorough thought threw thrilled thu thumb thunder thursday tight tight-fisted til till
    time tiny tip-top today toddler together told tomorrow tonight too tool top totally touch tourist town
    tractor traditional trailer trestles trick tricky trouble true trust truth try tue tuesday turn twice
    twins typical ugly uk uncle understand uneven unfortunately unhappy unit unless until unusual upper
    upright upset urgent us useful usual usually utterly value van various ve vendor version very vet vicar
    victorian video view village vineyard virtually visit visitor wake wales walk walker warm warn wasn
    wastage watch water way weak wear website wed wedding wednesday weekday weekly weird welcome well welsh
    went west wet what whatever whatsapp whatsoever wheelchair whenever whereas wherever whether while whilst
    who wholesaler whom why wickes widow widower wife wild will willing wind winter wipes wish within woman
    won wonder wondered wonderful wonky word work working worried worry worse worst worth would wouldn write
    written wrong wrote yearly yes yesterday yet young yours youtube yr
  `),
];
