import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { REQUIRED_SETTINGS, SECRETS } from '../../functions/src/settings';
import { LOOPBACK, portsFrom } from '../addresses';
import { pointAtStack } from '../launcher/emulatorEnvironment';
import { startEmulators } from '../launcher/emulators';
import { inProject } from '../launcher/paths';
import { freeBasePort } from '../launcher/ports';
import { checkEmulatorPrerequisites, findChromium } from '../launcher/prerequisites';
import { run } from '../launcher/processes';
import { temporaryFolder } from '../launcher/script';

const UNUSED = 'unused';
const UNUSED_KEY = 'BEGIN PRIVATE KEY, unused';

/** The functions' own Chromium is built for Cloud Functions' machines. */
const runsPackagedChromium = process.platform === 'linux' && process.arch === 'x64';

const writeSettings = (file: string, settings: object) =>
  writeFile(
    file,
    Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`),
  );

async function configure(folder: string, base: number): Promise<void> {
  const required: Record<keyof typeof REQUIRED_SETTINGS, string> = {
    MAIL_FROM: 'documents@cordeau.example',
    APPLE_TEAM_ID: UNUSED,
    APPLE_ISSUER_ID: UNUSED,
    APPLE_PURCHASE_KEY_ID: UNUSED,
    APPLE_SIGN_IN_KEY_ID: UNUSED,
  };
  // The emulator would ask the real Secret Manager for any that had no value here.
  const secrets: Record<keyof typeof SECRETS, string> = {
    SMTP_URL: `smtp://${LOOPBACK}:${portsFrom(base).smtp}`,
    APPLE_PURCHASE_KEY: UNUSED_KEY,
    APPLE_SIGN_IN_KEY: UNUSED_KEY,
    MODEL_KEY: UNUSED,
    SPEECH_KEY: UNUSED,
  };
  const optional = { MODEL_URL: '', CHROMIUM_PATH: runsPackagedChromium ? '' : findChromium() };
  await writeSettings(path.join(folder, '.env'), { ...required, ...optional });
  await writeSettings(path.join(folder, '.secret.local'), secrets);
}

/** Installs the deploy folder outside the project, where it can borrow no package, and starts it in the emulator. */
export async function startDeployedFunctions(): Promise<void> {
  checkEmulatorPrerequisites();
  const functionsFolder = path.join(await temporaryFolder(), 'functions');
  const withoutRealSettings = (file: string) => !path.basename(file).startsWith('.env');
  await cp(inProject('functions/deploy'), functionsFolder, { recursive: true, filter: withoutRealSettings });
  const args = ['ci', '--engine-strict', '--prefer-offline', '--no-audit', '--no-fund'];
  await run(
    { name: 'Installing the deploy folder', program: 'npm', args, cwd: functionsFolder },
    { quiet: true },
  );

  const base = await freeBasePort();
  await configure(functionsFolder, base);
  pointAtStack(base);
  await startEmulators({ base, functionsFolder });
}
