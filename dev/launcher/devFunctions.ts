import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { bundleOptions } from '../../functions/bundleOptions';
import manifest from '../../functions/package.json';
import { inProject } from './paths';
import { onExit, Problem, temporaryFolder } from './script';

/** Bundles dev/functions into a folder that the emulator can serve, and reloads from. */
export async function buildDevFunctions({ watch }: { watch: boolean }): Promise<string> {
  const parent = await temporaryFolder();
  const folder = path.join(parent, 'functions');
  await mkdir(folder);
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest));
  await symlink(inProject('node_modules'), path.join(parent, 'node_modules'));
  await symlink(inProject('functions/reader'), path.join(folder, 'reader'));

  const bundler = await context(
    bundleOptions(inProject('dev/functions/index.ts'), path.join(folder, manifest.main)),
  );
  // Ctrl-C reaches esbuild's own process too, and then no answer would come.
  onExit(() => void bundler.dispose());
  await bundler.rebuild().catch(() => Promise.reject(new Problem('The functions did not build.')));
  if (watch) await bundler.watch();
  return folder;
}
