import * as z from 'zod';
import { SERIES } from '../records/counter';
import { defineEndpoint } from './endpoint';

const firstNumberSchema = z.int('notANumber').min(1, 'notPositive').max(99_999, 'tooLarge');

/** Lets someone who arrives mid-year continue their numbering. */
export const chooseFirstNumber = defineEndpoint()({
  name: 'chooseFirstNumber',
  host: 'api',
  input: z.object({ series: z.enum(SERIES), next: firstNumberSchema }),
});
