import { ticket } from './synthetic';

const fittings = Array.from(
  { length: 90 },
  (_, index) => `RACCORD LAITON REF ${4100 + index}            2,40`,
).join('\n');

export const TICKETS = {
  counter: ticket(
    ['Point.P', '2026-12-14', 104.52, 17.42, 'materials'],
    `
#               POINT.P
       Matériaux de construction
         18 rue des Carriers
           44800 ST HERBLAIN
         Tél. 02 61 91 40 12

Ticket 004817      Le 14/12/2026 07:42

Désignation          Qté  PU HT  Mt HT
CIMENT GRIS 35KG       4   9,80  39,20
PLAQUE BA13 250X120    5   7,10  35,50
VIS PLACO 25MM X1000   1  12,40  12,40

TOTAL HT                         87,10
TVA 20,00 %                      17,42
#TOTAL TTC                    104,52 €

ESPECES                       120,00 €
RENDU                          15,48 €

   Reprise jusqu'au 28/12/2026
       Merci de votre visite
     Ticket fictif, sans valeur`,
  ),

  loyalty: ticket(
    ['Leroy Merlin', '2026-03-09', 187.7, 31.28, 'tools'],
    `
#               LEROY
#               MERLIN
      Centre commercial Carrefour
           31120 PORTET
VENTE
3276007130459
PERFORATEUR SDS+ 800W         159.00 €
  Dont éco-participation        0.42 €
3165140017213
FORET BETON 8X160
   2 x 6.90                    13.80 €
CHEVILLE NYLON 8 X100          14.90 €
--------------------------------------
TOTAL (EUR)                   187.70 €
CB EMV                        187.70 €

H  TVA 20.00% : 31.28   HT : 156.42
Total points acquis             187.00
Solde de votre carte         1 240.00
Garantie jusqu'au 09/03/2028
042-0031-7718   09/03/2026 12:04`,
  ),

  tenderedOnly: ticket(
    ['Quincaillerie Morel', '2026-05-02', 23.4, null, 'materials'],
    `
          BIENVENUE
#     QUINCAILLERIE MOREL
       4 place du Marché
         19100 BRIVE
sam. 2 mai 2026             10h15
SILICONE BLANC               8,90
CHARNIERE INOX X2           14,50
SOUS-TOTAL                  23,40
A PAYER                     23,40
TOTAL ESPECES               50,00
A RENDRE                    26,60
TVA FR 40 123 456 824`,
  ),

  fuel: ticket(
    ['TotalEnergies', '2026-06-18', 93.87, 15.65, 'fuel'],
    `
#            TOTAL
      RELAIS DES GRAVIERES
        RN 7  26700 PIERRELATTE
CARTE BANCAIRE
le 18/06/26 a 06:51:09
MONTANT REEL
#          93,87 EUR
DEBIT
Pompe                         4
Carburant                GAZOLE
Quantité                52,47 L
Prix unit.            1,789 €/L
TVA 20,00%              15,65 €
TICKET CLIENT A CONSERVER`,
  ),

  cheapFuel: ticket(
    ['Intermarché', '2026-02-27', 38.05, 6.34, 'fuel'],
    `
       STATION INTERMARCHE
          SAS VALDIS
      ROUTE DE LIMOGES
Date 27-02-2026 18:22:40
Montant maximum autorisé 150,00
Pompe 2         SUPERETHANOL E85
Volume                    48.23
Prix                 € 0.789/L
TOT TTC               € 38.05
TVA 20.00 %           €  6.34
Net                   € 31.71
        BONNE ROUTE`,
  ),

  lunchAtThePump: ticket(
    ['Esso', '2026-09-03', 9.7, 0.78, 'meals'],
    `
        ESSO LES CHERES
          AIRE A6
SANDWICH POULET       5,40 B
CRISTALINE 1,5L       2,50 A
CAFE ALLONGE          1,80 B
TOTAL 3 ARTICLES      9,70
SANS CONTACT          9,70
Code  Taux    HT    TVA    TTC
A     5,50   2,37   0,13   2,50
B    10,00   6,55   0,65   7,20
03.09.2026 12:31  Caisse 2`,
  ),

  toll: ticket(
    ['ASF', '2026-04-21', 14.3, 2.38, 'other'],
    `
#           ASF
     RECU DE PAIEMENT
Date.............21/04/26
Entrée......VALENCE SUD
Sortie.....AVIGNON NORD
Classe tarif............2
Km parcourus.......118,40
PRIX HT......11,92 euros
TVA 20,00%....2,38 euros
PRIX TTC.....14,30 euros
Paiement..............CB`,
  ),

  cardSlip: ticket(
    ['Garage des Tilleuls', '2026-08-11', 64, null, 'other'],
    `
     CREDIT AGRICOLE
     CARTE BANCAIRE
      SANS CONTACT
A0000000421010
CB COMPTANT
LE 11/08/26 A 17:05:44
GARAGE DES TILLEULS
72000 LE MANS
1234567 18206
############4021
MONTANT :
#          64,00 EUR
DEBIT
TICKET CLIENT
A CONSERVER`,
  ),

  twoRates: ticket(
    ['Le Relais du Pont', '2026-10-06', 46.5, 4.72, 'meals'],
    `
        Bar - Restaurant
#      LE RELAIS DU PONT
       2 quai de la Loire
         37400 AMBOISE
Table 6              2 couverts
2 x FORMULE MIDI  18,00   36,00
1 x PICHET 25CL            6,50
2 x CAFE           2,00    4,00
#TOTAL                    46,50
Soit par couvert          23,25
dont TVA 10%               3,64
dont TVA 20%               1,08
Ticket restaurant         19,00
Carte bancaire            27,50
Mardi 6 octobre 2026 13:20`,
  ),

  discount: ticket(
    ['Castorama', '2026-07-15', 121.41, 20.24, 'materials'],
    `
#           castorama
   ZAC des Portes  59650 VILLENEUVE
PEINTURE MAT 10L              89,90
ENDUIT LISSAGE 15KG           45,00
TOTAL                        134,90
REMISE PRO 10%               -13,49
TOTAL APRES REMISE           121,41
CARTE BANCAIRE               121,41
Vous avez économisé           13,49
TAUX     MT HT     TVA      MT TTC
20,00%  101,17    20,24     121,41
Bon de 10,00 € valable
du 20/07/2026 au 31/07/2026
0412 003 8841  15/07/26  16:48`,
  ),

  refund: ticket(
    ['Brico Dépôt', '2026-11-04', -59.8, -9.97, 'materials'],
    `
#         BRICO DEPOT
     12 avenue de l'Europe
      *** RETOUR ***
Ticket d'origine du 28/10/2026
MITIGEUR LAVABO
  -2 x 29,90              -59,80
TOTAL                     -59,80
REMBOURSEMENT CB          -59,80
TVA 20%   HT -49,83    TVA -9,97
04/11/2026 08:12   Caisse 01`,
  ),

  unsignedRefund: ticket(
    ['Weldom', '2026-01-22', -34.9, -5.82, 'tools'],
    `
#           WELDOM
       AVOIR N° 004512
Le 22 janv. 2026 à 14h03
NIVEAU ALU 120CM           34,90
Montant à rembourser       34,90
Dont TVA                    5,82`,
  ),

  voucher: ticket(
    ['Mr.Bricolage', '2026-04-03', 72.6, 12.1, 'materials'],
    `
#        Mr.Bricolage
    Ni repris ni échangé sans ticket
TUBE PVC 100 4M     3      47,70
COLLE PVC 1L        1      24,90
TOTAL TTC                  72,60
BON D'ACHAT                15,00
RESTE A PAYER              57,60
CB                         57,60
Total TVA                  12,10
Total HT                   60,50
03/04/2026 09:30
Avoir valable 6 mois`,
  ),

  abroad: ticket(
    ['Baustoff Keller AG', '2026-05-19', 64.85, 4.86, 'materials'],
    `
#     Baustoff Keller AG
      Route de Meyrin 49
        1203 Genève
    CHE-123.456.789 TVA
19.05.2026 11:02
Mortier colle 25kg  2     51.80
Joint gris 5kg      1     13.05
Total CHF                 64.85
Mastercard CHF            64.85
TVA 8.1% de 64.85          4.86`,
  ),

  long: ticket(
    ['Bricoman', '2026-10-29', 216, 36, 'materials'],
    `
#              BRICOMAN
       5 rue de la Briqueterie
${fittings}
TOTAL TTC                        216,00
DONT TVA 20%                      36,00
CARTE BANCAIRE                   216,00
29/10/2026 07:18`,
  ),

  goodsNamedLikeLabels: ticket(
    ['La Plateforme du Bâtiment', '2026-03-02', 127.08, 21.18, 'materials'],
    `
#  LA PLATEFORME
#   DU BATIMENT
Dépôt de Pantin
Client : 1004471 EURL BATI SUD
FACTURE COMPTANT N° 0021-448170
Date : 02/03/2026  Heure : 06:48
Code   Libellé          Qté   PU HT   Total HT
10221  MONTANT M48 2,50M  20   2,95    59,00
10230  RAIL R48 3M        10   2,70    27,00
55871  REGLE ALU 2M        1  19,90    19,90
Nombre d'articles                         31
Total H.T.                            105,90
T.V.A.                                 21,18
Total T.T.C.                          127,08
Règlement : Carte bleue               127,08
Cumul achats HT 2026                4 812,50`,
  ),

  unmannedPump: ticket(
    ['E.Leclerc', '2026-01-09', 70.01, 11.67, 'fuel'],
    `
CARTE BANCAIRE EMV
CREDIT MUTUEL
A0000000421010
CB
le 09/01/26 a 07:12:55
E.LECLERC DAC VL
29000 QUIMPER
MONTANT REEL=
70.01 EUR
Pour information :
459.24 FRF
No pompe = 3
Carburant = GO
Quantite = 42.20 L
Prix unit. = 1.659 EUR
TVA 20.00% = 11.67 EUR`,
  ),

  rateWithoutAmount: ticket(
    ['Boulangerie Martin', '2026-02-03', 8.5, null, 'meals'],
    `
BOULANGERIE MARTIN
3 rue Neuve
03/02/2026 12:01
FORMULE SANDWICH   8,50
TOTAL              8,50
TVA 10,00 incluse
ESPECES           10,00
RENDU              1,50`,
  ),

  twoCards: ticket(
    ['Carrefour Market', '2026-02-03', 21.35, 2.48, 'meals'],
    `
Carrefour
market
SANDWICH JAMBON      3,95
SALADE CESAR         5,40
PILES LR6           12,00
3 ARTICLE(S)  TOTAL A PAYER  21,35
Total éligible TR            9,35
CARTE TRD CB                 9,35
CB EMV SANS CONTACT         12,00
Taux TVA   Total produits   Dont TVA
5.50%           9,35         0,48
20.00%         12,00         2,00
03.02.26 12:20 4412 3 0081`,
  ),

  quantityBesideAmount: ticket(
    ['Brico Cash', '2026-02-03', 125.4, 20.9, 'materials'],
    `
BRICO CASH
03/02/2026 10:10
OSB 12MM  2 100,00
VIS 1 25,40
TOTAL 3 125,40
CB 125,40
TVA 20% 104,50 20,90 125,40`,
  ),
};
