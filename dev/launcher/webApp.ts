import express from 'express';
import { addressesAt, LOOPBACK } from '../addresses';
import { expoCommand } from './expo';
import { inProject } from './paths';
import { serveHttp } from './ports';
import { run, startServer } from './processes';
import { temporaryFolder } from './script';

/** As on a phone, so that no screen needs the network for its code. */
const ONE_BUNDLE = { EXPO_NO_METRO_LAZY: '1', EXPO_NO_BUNDLE_SPLITTING: '1' };

/** Serves the dev app with fast refresh. Resolves once its bundle is built, so the printed address opens at once. */
export async function startMetro(base: number, host: string): Promise<void> {
  const { appUrl, ports } = addressesAt(base);
  const args = ['start', '--port', String(ports.app), host === LOOPBACK ? '--localhost' : '--lan'];
  const env = {
    ...ONE_BUNDLE,
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
  };
  await startServer(
    expoCommand('Metro', args, inProject('dev'), env),
    /Waiting on/,
    /^(?!Logs for|.*[░▓]).*\S/,
  );

  const page = await (await fetch(appUrl)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  // Metro reports a bundle that fails, and builds it again at the next edit.
  if (bundle) await fetch(new URL(bundle, appUrl), { method: 'HEAD' }).catch(() => {});
}

export async function serveMinifiedApp(base: number, host: string): Promise<void> {
  const folder = await temporaryFolder();
  const args = ['export', '--platform', 'web', '--output-dir', folder];
  await run(expoCommand('The web export', args, inProject('dev'), ONE_BUNDLE), { quiet: true });
  await serveHttp(express().use(express.static(folder)), addressesAt(base).ports.app, host);
}
