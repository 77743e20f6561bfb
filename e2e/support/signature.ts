import type { Page } from '@playwright/test';

export async function drawSignature(page: Page, length = 220): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 90 }, targetPosition: { x: 40 + length, y: 85 } });
}
