import { invoice } from './synthetic';

export const INVOICES = {
  totalsInColumns: invoice(
    ['Rexel', '2026-09-30', 1487.16, 247.86, 'materials'],
    `
#REXEL                                                              FACTURE
Agence de Rennes
7 rue du Manoir                                     SARL LE GALL ELECTRICITE
35000 RENNES                                        3 impasse des Ajoncs
                                                    35650 LE RHEU

N° facture      Echéance        Date            Code client
981204417       15/11/2026      30/09/2026      4471208

Référence    Désignation                        Qté    Prix net   Montant HT    TVA
BL 55120 du 12/09/2026
R2V3G25      Câble R2V 3G2,5 couronne 100 m       6      112,40       674,40  20,00
LEG406774    Disjoncteur 16A                     48        8,30       398,40  20,00
ICTA20       Gaine ICTA 20                        1      100,00       100,00  20,00
BL 55871 du 24/09/2026
GTL13        Goulotte GTL                         1       64,10        64,10  20,00
             Eco-contribution                                           2,40  20,00


Total HT       Taux      Montant TVA       Total TTC        NET A PAYER
1 239,30      20,00           247,86        1 487,16       1 487,16 EUR

Indemnité forfaitaire pour frais de recouvrement : 40,00 €. Pas d'escompte.`,
  ),

  independent: invoice(
    ['Scierie Vauthier', '2026-03-12', 1058.4, 176.4, 'materials'],
    `
#FACTURE N° F26-0388                                   Date d'émission : 12 mars 2026
                                                      Date d'échéance : 11 avril 2026

Scierie Vauthier                                      Facturé à
Lieu-dit Les Granges                                  Charpentes Aubry SAS
88400 Gérardmer                                       9 rue Haute
contact@scierie-vauthier.example                      88000 Épinal

Description                              Quantité     Prix unitaire HT       Total HT
Chevron sapin 63x75 4 m                        40                11,50         460,00
Bastaing 63x175 5 m                            12                35,00         420,00

                                                      Sous-total             880,00 €
Règlement par virement                                Remise 5 %             -44,00 €
IBAN FR76 0000 0000 0000 0000 0000 000                Frais de port HT        46,00 €
Pénalités de retard : 3 fois le taux légal            Total net HT           882,00 €
                                                      TVA (20 %)             176,40 €
Pas d'escompte pour paiement anticipé                 Total                1 058,40 €

Scierie Vauthier - SARL au capital de 15 000,00 € - RCS Épinal 123 456 824`,
  ),

  deposit: invoice(
    ['Menuiseries Carrel', '2026-06-05', 4641, 441, 'materials'],
    `
#MENUISERIES CARREL
ZA du Grand Pré                                       M. et Mme Perrin
38500 VOIRON                                          14 chemin des Vignes
                                                      38430 MOIRANS
Voiron, le 5 juin 2026
Facture n° 2026-117 suivant devis du 14/04/2026

Désignation                                   Qté       P.U. HT      TVA     Total HT
Fenêtre chêne double vitrage                    4        500,00    5,5 %     2 000,00
Porte de service                                1      1 090,00     10 %     1 090,00
Panneau de clôture                             10        111,00     20 %     1 110,00

Taux        Base HT         TVA                       Total HT               4 200,00
5,5 %      2 000,00      110,00                       Total TVA                441,00
10 %       1 090,00      109,00                       Total TTC              4 641,00
20 %       1 110,00      222,00                       Acompte versé          1 400,00
#                                                     Net à payer            3 241,00`,
  ),

  creditNote: invoice(
    ['Cedeo', '2026-02-17', -286.8, -47.8, 'materials'],
    `
#CEDEO                                                 AVOIR N° 77A01542
22 boulevard Industriel                               du 17/02/2026
76300 SOTTEVILLE                                      Sur facture 77F09921 du 03/02/2026

Article     Désignation                           Qté      Prix HT       Montant
4410872     Chauffe-eau 150 L vertical             1-       239,00       239,00-

                                                      Montant HT         239,00-
                                                      TVA 20,00 %         47,80-
                                                      Montant TTC        286,80-`,
  ),

  exempt: invoice(
    ['Affûtage Lemoine', '2026-08-28', 135, null, 'tools'],
    `
#Affûtage Lemoine
6 rue du Moulin                                       Client :
61000 Alençon                                         Atelier du Perche

Facture 2026-041                                      Date : 28/08/2026

Désignation                                   Quantité       Prix unitaire      Total
Lame de scie circulaire                              9             15,00 €   135,00 €

                                                             Total HT        135,00 €
TVA non applicable, art. 293 B du CGI`,
  ),

  twoPages: invoice(
    ['Gedimat', '2026-10-31', 2370, 395, 'materials'],
    `
#GEDIMAT                                               FACTURE 410882 du 31/10/2026
Route de Niort                                        Page 1/2

Désignation                                   Quantité       Prix HT       Montant HT
Parpaing creux 20x20x50                        700,000          1,25           875,00
Sable 0/4 big bag                                4,000         62,50           250,00

                                                      Total à reporter       1.125,00
---page---
#GEDIMAT                                               FACTURE 410882 du 31/10/2026
                                                      Page 2/2
                                                      Report                 1.125,00
Ciment 35 kg                                   100,000          8,50           850,00

Base HT        % TVA       Montant TVA
1.975,00       20,00            395,00                NET A PAYER
                                                      2.370,00 €
LCR au 15/12/2026                                     Encours total          6.912,44`,
  ),

  hire: invoice(
    ['Kiloutou', '2026-07-10', 396, 66, 'tools'],
    `
#KILOUTOU                                              Facture n° 26L-559014
Location du 06/07/2026 au 08/07/2026                  Date facture
                                                      10/07/2026

Libellé                                     Jours      Prix/jour       Montant HT
Mini-pelle 1,5 t                                2         150,00           300,00
Garantie dommages 10 %                                                      30,00

                                                      TOTAL H.T.           330,00
                                                      T.V.A. 20 %           66,00
                                                      TOTAL T.T.C.         396,00
                                                      Déjà réglé           396,00
                                                      Net à payer            0,00
Dépôt de garantie : 1 500,00 € TTC`,
  ),

  webShop: invoice(
    ['Outillage Direct SAS', '2026-11-23', 263.7, 43.95, 'tools'],
    `
#Facture                                               Payé
                                                      Vendu par Outillage Direct SAS
Adresse de facturation                                Date de la commande  21.11.2026
Martin Couverture                                     Date de la facture   23.11.2026
8 rue des Lilas                                       Total à payer          263,70 €
21000 Dijon

Description                    Qté     Prix HT    Taux TVA     Prix TTC     Total TTC
Meuleuse 125 mm 18 V             1    199,00 €        20 %     238,80 €      238,80 €
Disque diamant                   1     15,75 €        20 %      18,90 €       18,90 €
Frais d'expédition                      5,00 €                   6,00 €        6,00 €

                                      Taux TVA                 Total HT           TVA
                                          20 %                 219,75 €       43,95 €
                                      Total                    219,75 €       43,95 €`,
  ),

  pricedByTheHundred: invoice(
    ['Würth', '2026-04-08', 343.8, 57.3, 'materials'],
    `
                                                          WURTH
SARL PLOMBERIE DURAND                          Würth France - Z.I. Ouest - 67158 Erstein
4 rue des Prés
#Facture
N° de client     N° de facture    Date          Date de commande
88412            4410998812       08.04.2026    02.04.2026
Pos  Article    Désignation            Quantité    Prix/100      Valeur EUR
1    0170 4 40  Vis ASSY 4x40               500       18,40           92,00
2    0892 313   Silicone neutre              12    1.525,00          183,00
Frais de port EUR    Valeur nette EUR    TVA %     TVA EUR     Montant total EUR
11,50                286,50              20,00     57,30       343,80
Payable jusqu'au 08.05.2026 sans déduction`,
  ),

  rateTableBesideTotals: invoice(
    ['Ets Guillou', '2026-04-30', 2156.47, 359.41, 'materials'],
    `
#Ets GUILLOU                                        DUPONT RENOVATION
Négoce de matériaux                                 12 allée des Pins
ZI de Kergaradec                                    29200 BREST
29850 GOUESNOU
#Facture
NUMERO      DATE        REFERENCE
FA004412    30/04/26    Chantier Le Bihan
Référence   Désignation                  Qté      Px unitaire   Remise   Montant HT
LDV200      Laine de verre 200mm       120,00           9,80      10%     1 058,40
OSB18       Dalle OSB 18mm              61,00          12,11                738,66
Code     Base       Taux     Montant      Total HT   Escompte   Total TTC   Acompte   NET A PAYER
C20    1 797,06      20%      359,41
                                          1 797,06       0,00    2 156,47      0,00      2 156,47
Total  1 797,06               359,41
Conditions de règlement :   le 31/05/26    LCR     2 156,47`,
  ),

  sellerInTheFooter: invoice(
    ['Aciers du Forez', '2026-04-30', 600, 100, 'materials'],
    `
                                                    METALLERIE BLANC
                                                    12 allée des Pins
                                                    42000 SAINT ETIENNE
FACTURE N° 5512 du 30/04/2026
Désignation                  Qté      PU HT      Montant
Tube acier 40x40              20      25,00       500,00
                                  Total HT        500,00
                                  TVA 20%         100,00
                                  Net à payer     600,00
ACIERS DU FOREZ - SAS au capital de 80 000 euros - SIRET 123 456 824 00012
www.aciersduforez.example`,
  ),

  reverseCharge: invoice(
    ['SARL Terrassement Roux', '2026-04-30', 3200, 0, 'other'],
    `
SARL TERRASSEMENT ROUX
5 chemin du Bas
Facture F-88   Date : 30/04/2026
Désignation                       Total HT
Fouilles en rigole               3 200,00 €
Total HT                         3 200,00 €
TVA 0 %                              0,00 €
Total TTC                        3 200,00 €
Autoliquidation`,
  ),

  retention: invoice(
    ['Alu Concept', '2026-04-30', 12000, 2000, 'materials'],
    `
ALU CONCEPT
5 chemin du Bas
Facture F-88   Date : 30/04/2026
Désignation                       Total HT
Fenêtre alu                     10 000,00 €
Total HT                        10 000,00 €
TVA 20 %                         2 000,00 €
Total TTC                       12 000,00 €
Retenue de garantie 5 %            600,00 €
Net à payer                     11 400,00 €`,
  ),

  deliveryNotes: invoice(
    ['Chausson Matériaux', '2026-04-30', 540, 90, 'materials'],
    `
CHAUSSON MATERIAUX
Facture 88 du 30/04/2026
Désignation                       Montant HT
BL 1 du 03/04/2026
Ciment                               200,00
Total du BL 1                        200,00
BL 2 du 13/04/2026
Sable                                250,00
Total du BL 2                        250,00
TOTAL HT     450,00
TVA           90,00
TOTAL TTC    540,00`,
  ),
};
