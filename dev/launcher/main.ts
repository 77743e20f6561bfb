import { networkInterfaces } from 'node:os';
import { createTestLogins } from '../accounts/createAccount';
import { TEST_LOGINS } from '../accounts/logins';
import { inProject } from './paths';
import { chosenBasePort } from './ports';
import { onExit, Problem, readArguments, runScript } from './script';
import { startStack } from './stack';

function findLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!found) throw new Problem('This machine is on no local network, which --lan needs.');
  return found.address;
}

runScript(async () => {
  const { values } = readArguments({ options: { lan: { type: 'boolean' }, minified: { type: 'boolean' } } });
  const base = chosenBasePort();
  console.log('Starting Cordeau. The first time takes a minute or two.');
  const addresses = await startStack({
    app: values.minified ? 'minified' : 'live',
    functions: true,
    base,
    dataFolder: inProject('.dev', String(base)),
    lanAddress: values.lan ? findLanAddress() : undefined,
  });
  onExit(() => console.log('\nSaving the data and stopping.'));
  await createTestLogins();

  console.log(`
Cordeau is ready.

  App        ${addresses.appUrl}
  Inbox      ${addresses.inboxUrl}
  Functions  ${addresses.functionsUrl}
  Firestore  ${addresses.firestoreUrl}
  Auth       ${addresses.authUrl}

Sign in with Google or Apple and choose a test login: ${TEST_LOGINS.map(({ name }) => name).join(', ')}.
Data is kept in .dev/${base}. Ctrl-C stops everything.
`);
  await new Promise(() => {});
});
