import { blankSheet, blankTask, type JobDescription, type JobSheet } from './jobSheet';

/** The built-in reader. */
export function readJob({ text, additions, answers }: JobDescription): JobSheet {
  const tasks = [text, ...additions]
    .filter((words) => /pein[dt]|paint/i.test(words))
    .map((words) => {
      const area = /(\d+)\s*(m²|m2)/.exec([words, ...answers.map(({ answer }) => answer)].join(' '));
      const measures = area ? [{ value: Number(area[1]), unit: 'm2' as const, times: 1 }] : [];
      return { ...blankTask(), workKey: 'painting.walls', measures, sourceWords: words.slice(0, 300) };
    });
  return { ...blankSheet(), tasks };
}
