import { afterEach, expect, test, vi } from 'vitest';
import { confirm, useDialogs } from './dialogs';
import { modalClosing } from './modalTurns';

vi.useFakeTimers();
const shown = () => useDialogs.getState().question;
const pass = vi.advanceTimersByTimeAsync;

afterEach(async () => {
  shown()?.answer(null);
  await pass(100);
});

async function asking(title) {
  const answered = vi.fn();
  void confirm({ title, confirmLabel: 'Yes' }).then(answered);
  await pass(0);
  return answered;
}

test('the answer comes once the dialog has gone, so that its sheet never closes with it', async () => {
  const answered = await asking('Discard?');
  shown().answer('yes');
  await pass(0);
  expect(shown()).toBeNull();
  expect(answered).not.toHaveBeenCalled();
  await pass(100);
  expect(answered).toHaveBeenCalledWith(true);
});

test('a dialog waits for a sheet that is closing', async () => {
  void modalClosing();
  await asking('Upgrade?');
  expect(shown()).toBeNull();
  await pass(100);
  expect(shown().title).toBe('Upgrade?');
});

test('a second question dismisses the first', async () => {
  const answered = await asking('First?');
  await asking('Second?');
  await pass(100);
  expect(answered).toHaveBeenCalledWith(false);
  expect(shown().title).toBe('Second?');
});
