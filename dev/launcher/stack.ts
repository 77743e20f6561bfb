import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { addressesAt, LOOPBACK, type Addresses } from '../addresses';
import { startInbox } from '../inbox/startInbox';
import { buildDevFunctions } from './devFunctions';
import { pointAtStack } from './emulatorEnvironment';
import { startEmulators } from './emulators';
import { checkPortsFree, checkStackRunning, chosenBasePort, freeBasePort } from './ports';
import { checkEmulatorPrerequisites, findChromium } from './prerequisites';
import { temporaryFolder } from './script';
import { serveMinifiedApp, startMetro } from './webApp';

const APP_SERVERS = { live: startMetro, minified: serveMinifiedApp, none: async () => {} };

export interface StackOptions {
  app: keyof typeof APP_SERVERS;
  /** The Functions emulator. Auth, Firestore and the inbox always start. */
  functions: boolean;
  /** Without one, free ports are chosen. */
  base?: number;
  /** Without one, the data is thrown away. */
  dataFolder?: string;
  /** This machine's address on the local network, to which the stack is then open. */
  lanAddress?: string;
}

/** Starts a stack that lasts until the script ends, and points this process at it. */
export async function startStack(options: StackOptions): Promise<Addresses> {
  const { app, functions, dataFolder, lanAddress } = options;
  checkEmulatorPrerequisites();
  process.env.CHROMIUM_PATH = findChromium();
  const base = options.base ?? (await freeBasePort());
  await checkPortsFree(base);

  pointAtStack(base);
  const addresses = addressesAt(base, lanAddress);
  process.env.CORDEAU_PUBLIC_HOST = addresses.host;
  const host = lanAddress ? '0.0.0.0' : LOOPBACK;
  if (dataFolder) await mkdir(dataFolder, { recursive: true });

  const functionsFolder = functions ? await buildDevFunctions({ watch: app === 'live' }) : undefined;
  await Promise.all([
    startInbox(addresses.ports, host, path.join(dataFolder ?? (await temporaryFolder()), 'inbox')),
    startEmulators({
      base,
      host,
      functionsFolder,
      dataFolder: dataFolder && path.join(dataFolder, 'firebase'),
    }),
    APP_SERVERS[app](base, host),
  ]);
  return addresses;
}

/** Points this process at the stack that `npm run dev` is running. */
export async function joinRunningStack(): Promise<Addresses> {
  const base = chosenBasePort();
  await checkStackRunning(base);
  process.env.CHROMIUM_PATH = findChromium();
  pointAtStack(base);
  return addressesAt(base);
}
