import type { Spellings } from './vocabulary';

const list = (words: string) => words.trim().replace(/\s+/g, '|');

/** Words that name no work. They are never taken for a typo, nor for something to put on a line. */
export const EVERYDAY_WORDS: Spellings = [
  list(`
    a ai as ont avons avez avait avaient aura aurait avoir être suis es sommes êtes été serait soit va vais vont allons allez aller
    ne n y me m te t se s c qu que lui eux moi toi soi cela ceci celui celle ceux celles là ici où ci tout toute tous tt très trop peu
    assez beaucoup tant tel telle quel quelle quelqu chose truc machin oui bonjour bonsoir salut merci cordialement svp stp plaît
    monsieur madame dame mamie papy gens famille couple voisin voisine locataire syndic agence mairie architecte copain ami frère sœur
    fille fils enfant bébé parent mari femme père mère artisan
    apprenti expert équipe entreprise société fournisseur chien chat voiture camion camionnette outil
    peut peux peuvent pouvez pourriez pourrait pouvoir doit dois doivent devoir sais sait savoir dit dis dire vu voir vois voit viens vient venir venu
    prendre pris appeler téléphoner envoyer récupérer chercher trouver retrouver regarder penser croire crois arriver partir sortir rentrer entrer
    rester attendre commencer continuer donner laisser parler expliquer noter oublier mesurer calculer préciser confirmer valider accepter
    accéder éviter profiter essayer aimer préférer décider hésiter choisir habiter louer vendre emménager acheter commander payer coûter
    lire lis écrire écouter remercier contacter joindre répondre recevoir revenir retourner tomber servir tenir tient utiliser travailler
    intervenir occuper gêner cacher séparer manquer suffit suffire dépend sembler ranger vider libérer marquer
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
    rang rangée morceau
    choisi-par demandé-par validé-par état-des-lieux an lieu cheville
    abord absent accueil accueillir acompte actif activité admettre affreux agacer agent agir agréable aide aider ainsi ambiance amélioration améliorer amitié animal annoncer annonce anticiper apparaître apparemment appel apprendre approcher appuyer argent arranger arrêt arrêter arrière-cour aspect asseoir association assurer atteindre attention attraper aussitôt autant automatique autorisation autoriser autrement avance avancer avenir avertir avis bail bailleur barque bateau bâtisse battre bête bêtise bizarre blague boire bosser boutique bras bricoler bricoleur bruit bruyant but cadeau calme campagne camping capable casier cause centrale certain certaine certainement chance chapelle charge charger château chauffer chef cher chère cheval chèvre choix clinique commande commune commun compliqué comprendre compteur concerné confiance confort connaître conseil conseiller considérer constater content contente contraire contrat convenir convenu copine copro copropriété corps correspondre coucher couleurs coup courant courir court courte crèche créneau cuire danger dangereux danse davantage debout décès déco découvert défaut degré dehors demande déménagement demeure dépasser déranger descendu désolé dessin dessiner détail devenir différence différent différente dingue direct directeur discuter disparaître distance divers diviser dommage dormir dos dossier doucement doute doux douce drôle dur dure durée durer école économie effectivement effet effort égal église élevé endormir énorme enregistrer entendre entier entouré environnement envie envisager époque épouse erreur espérer essentiel estimation estimer établir éventuel éventuellement évidemment exact exacte exemple exiger exposer exposé exposition exprès faible faim fameux fatigue faute ferme fermier fête feu fiche fier figure final finale fois fonction fonctionner force forcément fort forte fou frais franchement fréquent futur future gagner gamin garantie garçon garder gardien garer gentil gérant gérer geste gîte gosse goût gratuit grave guère habitant habitation habitude habituel hasard héritage heureusement histoire honnêtement horrible hôtel idéal idéalement image imaginer immédiat immense important importante impossible imprévu indiquer information inondation inondé inquiet insister intéresser inverse inviter isolé jeu jeune jouer jouet journal juger justement laid langue lendemain lent lever liste litige livraison locatif locaux logique lointain longtemps lorsque lumineux magnifique maire majorité malade malgré malheureusement maman manière manoir marcher mariage mec meilleur meilleure mener menu mériter métier mignon minimum maximum mince moche moderne modeste monde moto mot moulin mouillé mouton multiple musée musique nature neige nettement nickel nièce neveu nom nombreux normale notaire notamment nourrir nul objet obligatoire obligé obtenir occasion odeur œil offrir oiseau ombre oncle opération ordinaire ordre organiser orienté original oser papa paraître parce pardonner parole partager participer particulière passé patron patronne pause pauvre pays peine pencher perdre période permettre permis personnel petit-fils peur peut-être pire piste plaire plaisir planning pleuvoir plupart poids poil poule poussière pousser pourtant pratique précédent précis précise préférence présence présent présenter presser pressé prêter prévenir prier principe privé privée probable probablement proche professionnel programme promener promettre promo proposer proposition propriété provisoire prudent public publique qualifié quasi quasiment quelconque quitter quotidien raconter raison ramener rapport rare rater réagir réalité récemment réception recommander reconnaître réduire réel référence réfléchir refuser région règle regretter régulier rejoindre relever remarque remarquer remplir rencontrer rendre rendu renseigner rentrée repas repasser repérer répéter réponse repos représenter réserver résidence respecter responsable ressembler résultat retard retenir retient retour retraite retraité réunion réussir rêve revente revoir riche rigoler risque risquer rivière rôle rouler rustique sacré saison salarié santé satisfait sauver secondaire secteur sécurité selle sentir sérieux service siècle signaler signer silence situation situé soigné soin soirée solution sombre sonner souvenir spécial spéciale sport stock stocker suivre suit sujet superbe supporter supposer sûr sûre sûrement surprise surveiller sympa système tâche tante tantôt tapis tarder technique téléphone tellement témoin température tenter terme terrible tête texte timide toucher tourner traditionnel traditionnelle tranquille transport travers traverser triste tromper troupeau typique unique urgence usine utile vache valeur valoir vaut veille vélo véritable vérité version victime vie vieillir vigneron vigne vis-à-vis visible visiter vivre vit voie voisinage voler volontiers volume voyage vrai vraie vue zut
    j'attends
    acheté-la-maison acheté-l'appartement acheté-ça ouverte devis-ce-soir
    remorque voyage brouette jeu kit tas
    que-je-fournis que-je-fournirai qu'on-fournit que-j'achète que-je-prends baraque
    une-ligne-à-part nouvelle-ligne-de-devis
    autoliq conv ST
    remise-en-eau
    non-destructive non-destructif
    avais aurai auront auraient ayant aille irai ira iront irait étant soient seraient soyons faisait faisaient feront faisant disais disait disent
    viennent viendra revient reviens reviendrai devient devenu devait devrait devra devront devez pouvait pourra pourront pourraient puisse puissent fallait voulait voulaient voulu
    savent su savait verra verrai verront voient croit croirait connais connaît connaissent connu reçu reçoit part partent partira sors sort sortent sert servent sent
    prend prennent prenait descend descends descendent descendre tiennent tenu paie paient mis mise dort vivent plaisait pleut écrit obtenu prévu
    afin cependant toutefois désormais voire parmi outre lequel laquelle lesquels auquel largement totalement parfaitement facilement principalement suffisamment réellement clairement automatiquement
    marre ras-le-bol vacances week-end matinée internet magazine site courrier airbnb leboncoin ascenseur escabeau fourgon dépôt frigo cuisson sel boue buée grêle foudre chaleur économies
    ado étudiant gestionnaire docteur kiné facteur curé archi déménageur épicier fleuriste commerçant mémé pépé tonton belle-mère beau-père
    base haute basse rectangle rectangulaire recoin contrebas emprise implantation dénivelé relevé-de-cotes inventaire diag ratio lotissement
    genre ok bon okay super parfait voici hop allez tiens bref etc cf ex nb ps re
  `),
  list(`
    am be been being has have had having ve ll d m re does did will would could should shall can cannot may might must going gonna go goes went got
    don doesn didn isn aren wasn won haven hasn couldn wouldn me us him mine yours myself itself who whom what why how there here as than
    very too quite really pretty bit lot lots much many most least enough such own else either again still yet ever even anyway probably
    possibly hopefully obviously exactly mainly mostly nearly properly well yes okay right hi hello hey dear thanks thank cheers regards kind mate
    chap guy lady woman bloke couple family neighbour tenant landlord agent friend wife husband son daughter mum dad kid child baby brother
    architect mairie council dog cat horse donkey sheep car van tool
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
    micro entrepreneur while till until during within per etc ps nb re ladder trestles tape button hand
    alone identical like-for-like
    course row run victorian pattern
    able absolutely accept accident account actual advice advise afford afraid afterward age ago agree ahead aim alive almost always amazing angry animal annoying answer anybody anyone anywhere apart apparently appear appointment appreciate approve arrange assume attention aunt available average avoid aware awful awkward badly barely beautiful become believe belong beneath benefit besides bet bird blame boat bog-standard book boring borrow boss bother boy breakfast brief bright brilliant budget bunch business busy cafe calm camp campsite care careful carry cash catch cause certain certainly chance chapel charming chat chateau cheap cheaper chicken children choice church classic clearly clever close club colleague comfortable comment commercial common company compare complain concern consider contact continue contract contractor cook cool correct country cousin cow crazy curious daily damn dance danger dangerous date deal definitely delay depend describe design detail die difference different direct directly discover distance doubt draw drawing dream dress drink due earlier easily eat effort elderly enjoy entirely equal especially event eventually everybody everyone exact example excellent expat expect expensive explain extremely eye fact fair fairly fall fancy farm farmer fast favourite feel fellow figure final fire firm follow folk food forever forward free freeze french english british dutch frankly friendly fun funny future general generally gentleman girl glad golf gorgeous grandchildren granddad grandma granny great guess guest handy hardly head hear heard heat honest honestly horrible hotel however huge hurry ideal ideally imagine important impossible improve include indeed information insist instead interested invite itself jump keen kindly knew known lake land lately learn life likely limit list listen literally load local lose lost loud lovely lucky mad major manage manager market marry massive matter mayor meant meanwhile meet meeting mess messy minimum maximum minor miss mistake modern money month mostly mother father mountain mud name narrow nasty nearby neat news nobody noise none notice nowhere obvious offer often opinion otherwise overall owe pain parent partly partner party pass pension perfect perhaps permission permit person personal pet pity plan play pleased plenty point pony popular practical present previous private promise proud public quickly quiet rare read real realise reason reasonable recently recommend refuse remain reply report request rescue result retire retired return river roughly rush rustic safely safety save scared school season seriously settle share sharp short shortly similar simply sister situation sleep slight slightly slow slowly smell snow somehow sometimes sooner spare speak special spend spoke stand stood straightaway strange strong student style suddenly suggest suitable suppose sure surprise talk taste team technically terrible test theirs thin thorough tiny tonight totally touch tractor traditional trailer tricky trouble true trust twice typical ugly uncle understand uneven unfortunately unless unusual upset useful usually value various version view vineyard visitor walk warn watch weak wear wedding weird welcome whatever whenever whereas wherever whether whilst wild willing wish wonderful word worry worse worst worth write wrong young
    box
    unit system
    bought-the-place bought-the-house bought-the-property power
    trailer pile heap
    come comes made brought sent kept spoken saying received fed felt heard paid sold bought wrote caught threw grew grown ran sat won
    home homes estate merchant wholesaler surveyor receptionist teenager puppy grandad nan missus hubby lodger
    fri mon tue wed thu tbc tba pdf online website pinterest ebay amazon leboncoin ta goodness fiddly draughty shady rectangle rectangular layout particular together upright
    non-destructive
    planning shutting sitting setting getting letting
  `),
];
