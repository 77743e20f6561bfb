import type { VatMode } from '../../core/money/totals';

/** Options for `t` that pick a text's `_exempt` version, which does not speak of tax. */
export const vatWording = (mode: VatMode) => ({ context: mode === 'exempt' ? mode : undefined });

export const totalLabel = (mode: VatMode) =>
  mode === 'standard' ? 'common.totals.ttc' : 'common.totals.net';
