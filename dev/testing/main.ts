import { createTestLogins } from '../accounts/createAccount';
import { installedTool, run } from '../launcher/processes';
import { Problem, runScript } from '../launcher/script';
import { joinRunningStack, startStack } from '../launcher/stack';

const vitest = (project: string) => ({
  program: installedTool('vitest'),
  args: ['run', '--project', project],
});

const SUITES = {
  unit: vitest('unit'),
  rules: vitest('rules'),
  functions: vitest('functions'),
  e2e: { program: installedTool('playwright'), args: ['test'] },
};
type Suite = keyof typeof SUITES;
const ALL_SUITES = Object.keys(SUITES) as Suite[];

// Usage: main.ts [suite] [--running] [what to pass on to the suite's runner]
runScript(async () => {
  const given = process.argv.slice(2);
  const named = ALL_SUITES.find((suite) => suite === given[0]);
  const suites = named ? [named] : ALL_SUITES;
  const passedOn = given.slice(named ? 1 : 0).filter((argument) => argument !== '--running');
  if (!named && passedOn.length > 0) passedOn.push('--pass-with-no-tests');

  if (given.includes('--running')) await joinRunningStack();
  else if (suites.includes('e2e')) {
    console.log('Starting the emulators and building the app.');
    await startStack({ app: 'minified', functions: true });
    await createTestLogins();
  } else if (named !== 'unit') await startStack({ app: 'none', functions: false });

  const failed: Suite[] = [];
  for (const name of suites) {
    const { program, args } = SUITES[name];
    await run({ name, program, args: [...args, ...passedOn] }).catch(() => failed.push(name));
  }
  if (failed.length > 0) throw new Problem(`These tests failed: ${failed.join(', ')}.`);
});
