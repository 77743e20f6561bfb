import { printAsync, printToFileAsync } from 'expo-print';
import { beforeEach, expect, test, vi } from 'vitest';
import { File, Paths } from '../testing/fileSystem';
import { printer } from './printer';

vi.mock('expo-file-system', () => import('../testing/fileSystem'));
vi.mock('expo-print', () => ({ printAsync: vi.fn(), printToFileAsync: vi.fn() }));
vi.useFakeTimers();

const pdf = new File(Paths.cache, 'print.pdf');
beforeEach(() => {
  pdf.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: pdf.uri });
});

test('a PDF is A4, and leaves no file', async () => {
  expect(await printer.toPdf('<p>Devis</p>')).toEqual(new TextEncoder().encode('%PDF'));
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: '<p>Devis</p>', width: 595, height: 842 });
  expect(pdf.exists).toBe(false);
});

test('printing keeps its file, which Android reads after answering', async () => {
  printAsync.mockResolvedValue();
  await printer.print('');
  expect(printAsync).toHaveBeenLastCalledWith({ uri: pdf.uri });
  expect(pdf.exists).toBe(true);
});

test('closing the print sheet is no failure, and a failed job is', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.print('')).resolves.toBeUndefined();
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print('')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('a web view that stalls times out', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  const outcome = printer.toPdf('').catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toBe('timeout');
});
