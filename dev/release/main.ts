import { main as functionsBundle } from '../../functions/package.json';
import { inProject } from '../launcher/paths';
import { run } from '../launcher/processes';
import { Problem, readArguments, runScript } from '../launcher/script';
import { startDeployedFunctions } from './deployedFunctions';
import { exportPhoneBundle } from './phoneBundles';
import { smokeTestFunctions } from './smokeTest';
import { checkSources } from './sources';

async function checkFunctions(): Promise<void> {
  await run(
    { name: 'The functions build', program: 'npm', args: ['run', 'build:functions'] },
    { quiet: true },
  );
  checkSources('functions', inProject('functions/deploy', `${functionsBundle}.map`));
  await startDeployedFunctions();
  await smokeTestFunctions();
}

const CHECKS = new Map([
  ['android', async () => checkSources('Android', `${await exportPhoneBundle('android')}.map`)],
  ['ios', async () => checkSources('iOS', `${await exportPhoneBundle('ios')}.map`)],
  ['functions', checkFunctions],
]);

runScript(async () => {
  const { positionals } = readArguments({ allowPositionals: true });
  for (const name of positionals.length > 0 ? positionals : CHECKS.keys()) {
    const check = CHECKS.get(name);
    if (!check)
      throw new Problem(`There is no "${name}" check: choose among ${[...CHECKS.keys()].join(', ')}.`);
    await check();
  }
});
