import type { Socket } from 'node:net';
import type { Browser, Page } from 'puppeteer-core';
import { oneAtATime } from '../../../../core/oneAtATime';

export interface PdfRenderer {
  render(html: string): Promise<Uint8Array>;
}

const TIMEOUT_MS = 25_000;
const NO_NETWORK = '--host-resolver-rules=MAP * ~NOTFOUND';

async function launch(executablePath?: string): Promise<Browser> {
  const [{ default: puppeteer }, { default: chromium }] = await Promise.all([
    import('puppeteer-core'),
    import('@sparticuz/chromium'),
  ]);
  chromium.setGraphicsMode = false;
  const browser = await puppeteer.launch({
    executablePath: executablePath || (await chromium.executablePath()),
    args: [...chromium.args.filter((flag) => flag !== '--disable-web-security'), NO_NETWORK],
    headless: 'shell',
    // Chromium then opens no port, and exits with this process however it ends.
    pipe: true,
    handleSIGTERM: false,
    handleSIGHUP: false,
    protocolTimeout: TIMEOUT_MS,
  });
  // An idle browser must not keep Node running.
  const child = browser.process();
  for (const handle of [child, ...((child?.stdio ?? []) as (Socket | null)[])]) handle?.unref();
  return browser;
}

/** Keeps one page open, with scripts and the network off, and prints on it one document at a time. */
export function createChromiumRenderer(executablePath?: string): PdfRenderer {
  let browser: Browser | undefined;
  let page: Page | undefined;
  const inTurn = oneAtATime();

  async function print(html: string): Promise<Uint8Array> {
    try {
      if (!page) {
        browser = await launch(executablePath);
        page = await browser.newPage();
        await page.setJavaScriptEnabled(false);
      }
      await page.setContent(html, { timeout: TIMEOUT_MS });
      return await page.pdf({ preferCSSPageSize: true, printBackground: true, timeout: TIMEOUT_MS });
    } catch (error) {
      await browser?.close().catch(() => {});
      browser = page = undefined;
      throw error;
    }
  }

  // A browser that was kept warm may have died meanwhile, so a failure gets one try on a new one.
  return { render: (html) => inTurn(() => print(html).catch(() => print(html))) };
}
