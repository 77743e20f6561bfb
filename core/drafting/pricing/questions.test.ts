import { expect, test } from 'vitest';
import type { Draft } from '../priceJob';
import { draftOf } from '../testing';

const totalOf = ({ lines }: Draft) => lines.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0);

test.each([
  ['poser une pergola', '6 sur 4'],
  ['poser une pergola', '20 m²'],
  ['poser un portail', '4'],
  ['installer une pompe à chaleur air/eau', '180 m2'],
  ['poser un compteur divisionnaire par logement', '12'],
  ['entretien de la clim, je sais pas combien il y a d’appareils', '6'],
])('%s: a question is asked, and the answer "%s" raises the price', async (text, answer) => {
  const first = await draftOf(text);
  expect(first.questions).toHaveLength(1);
  const answered = await draftOf(text, {
    answers: first.questions.map(({ id, text: question }) => ({ questionId: id, question, answer })),
  });
  expect(answered.questions).toEqual([]);
  expect(totalOf(answered)).toBeGreaterThan(totalOf(first));
});

test.each(['poser une pergola de 4 x 3', 'poser un portail de 3,50 m', 'poser une pergola 3000 €'])(
  'nothing is asked: %s',
  async (text) => {
    expect((await draftOf(text)).questions).toEqual([]);
  },
);

test('the same paint for two pieces of work says what each is for', async () => {
  const descriptions = (await draftOf('peindre les murs 30 m2 et le plafond 12 m2')).lines.map(
    ({ description }) => description,
  );
  expect(new Set(descriptions).size).toBe(4);
});
