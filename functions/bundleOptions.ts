import type { BuildOptions } from 'esbuild';
import { dependencies } from './package.json';

/** `core/` and the libraries that it uses are inlined. The functions' own dependencies are installed beside them. */
export const bundleOptions = (entry: string, outfile: string) =>
  ({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    metafile: true,
    logLevel: 'warning',
  }) satisfies BuildOptions;
