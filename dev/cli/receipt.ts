// Reads one file path per line, and writes one JSON reading per line, with the Cloud Function's own reader.
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { parisDay } from '../../core/calendar/days';
import { centsToEuros } from '../../core/money/amounts';
import { createOcr } from '../../functions/src/adapters/ocr/createOcr';
import { inspectFile } from '../../functions/src/media/inspectFile';
import { scanReceipt } from '../../functions/src/receipts/scanReceipt';

const ocr = createOcr();

async function read(path: string) {
  const file = await inspectFile(await readFile(path, 'base64'));
  const { merchant, date, totalTtc, vat, ...rest } = await scanReceipt(ocr, file, parisDay(Date.now()));
  return {
    merchant,
    date,
    total: totalTtc && centsToEuros(totalTtc),
    vat: vat && centsToEuros(vat),
    ...rest,
  };
}

async function main(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    const path = line.trim();
    if (path)
      console.log(JSON.stringify(await read(path).catch(({ message }: Error) => ({ error: message }))));
  }
}

void main();
