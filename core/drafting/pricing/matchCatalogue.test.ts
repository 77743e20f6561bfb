import { expect, test } from 'vitest';
import { draftOf, item } from '../testing';

async function itemsUsed(text: string, unit: string, euros: number, names: string[]) {
  const catalogue = names.map((name) => item(name, name, 'service', unit, euros));
  return (await draftOf(text, { catalogue })).lines.flatMap(({ catalogItemId }) => catalogItemId ?? []);
}

test.each([
  [
    'poser une pompe à chaleur air/eau de 8 kW',
    'u',
    9000,
    'Pompe à chaleur air/eau 8 kW, installée',
    'Pompe à chaleur air/eau 14 kW, installée',
  ],
  ['fixer un miroir', 'u', 30, 'Fixation murale cadre ou miroir', 'Fixation de téléviseur'],
  ['changer 4 carreaux cassés', 'u', 30, 'Remplacement de carreau à l’unité', 'Remplacement de tuile'],
  ['bordure en alu 12 ml', 'ml', 25, 'Bordure métallique', 'Bordure béton'],
  [
    'tailler 25 m de haie, 1,50 m de haut',
    'ml',
    8,
    'Taille de haie moins de 2 m',
    'Taille de haie plus de 2 m',
  ],
  ['abattre un sapin de 12 m', 'u', 400, 'Abattage d’arbre de 10 à 15 m', 'Abattage d’arbre de 15 à 20 m'],
  ['carrelage 100x100, 20 m²', 'm²', 90, 'Carrelage grand format (80x80 et plus)', 'Carrelage jusqu’à 45x45'],
  [
    'parquet 20 m² : passer la ponceuse + finition à l’huile',
    'm²',
    44,
    'Ponçage et huilage parquet',
    'Ponçage et vitrification parquet',
  ],
  ['abattre un gros chêne', 'u', 500, 'Abattage grand arbre', 'Abattage petit arbre'],
  ['déboucher le WC + déplacement', 'forfait', 45, 'Déplacement', 'Déplacement nuit et week-end'],
  ['changer le mitigeur', 'u', 120, 'Mitigeur fourni et posé', 'Pose de mitigeur (fourni par le client)'],
  ['changer 5 prises', 'u', 50, 'Remplacement de prise', 'Création de prise'],
  [
    'enlever la laine de verre des combles 50 m2',
    'm²',
    9,
    'Retrait d’ancien isolant',
    'Soufflage laine de verre',
  ],
])('an item in other words wins: %s', async (text, unit, euros, right, nearMiss) => {
  expect(await itemsUsed(text, unit, euros, [nearMiss, right])).toEqual([right]);
});

test.each([
  ['poser 10 m de clôture rigide', 'ml', 70, 'Clôture bois'],
  ['ajouter 3 prises RJ45', 'u', 80, 'Prise de courant'],
  ['peindre 3 portes', 'u', 100, 'Pose de bloc-porte'],
  ['changer le radiateur', 'u', 150, 'Dépose de radiateur'],
])('a near miss prices nothing, even alone: %s', async (text, unit, euros, nearMiss) => {
  expect(await itemsUsed(text, unit, euros, [nearMiss])).toEqual([]);
});

test('a name met in another catalogue brings nothing of that one with it', async () => {
  const pricedWith = async (id: string, unit: string, euros: number) =>
    (
      await draftOf('poser 12 ml de plinthes', {
        catalogue: [item(id, 'Pose de plinthes', 'service', unit, euros)],
      })
    ).lines
      .filter(({ priceOrigin }) => priceOrigin === 'catalogue')
      .map(({ catalogItemId, unitPrice }) => [catalogItemId, unitPrice]);

  expect(await pricedWith('hers', 'ml', 9)).toEqual([['hers', 900]]);
  expect(await pricedWith('his', 'ml', 11)).toEqual([['his', 1100]]);
  expect(await pricedWith('theirs', 'm³', 10)).toEqual([]);
});
