import { readFileSync } from 'node:fs';
import { Problem } from '../launcher/script';

const topFolder = (source: string) => source.split('/').find((part) => !/^\.*$/.test(part));

/** Fails if a release bundle's source map names anything from dev/. */
export function checkSources(bundleName: string, sourceMapFile: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  // Were the paths spelled another way, the search below would pass whatever the bundle held.
  if (!sources.some((source) => topFolder(source) === 'core')) {
    throw new Problem(
      `The source map of the ${bundleName} bundle does not name core/, so it cannot be checked.`,
    );
  }
  const leaked = sources.filter((source) => topFolder(source) === 'dev');
  if (leaked.length > 0) throw new Problem(`The ${bundleName} bundle holds dev code: ${leaked.join(', ')}`);
  console.log(`The ${bundleName} bundle has ${sources.length} sources, none from dev/.`);
}
