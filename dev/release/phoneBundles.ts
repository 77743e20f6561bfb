import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expoCommand } from '../launcher/expo';
import { inProject } from '../launcher/paths';
import { run } from '../launcher/processes';
import { temporaryFolder } from '../launcher/script';

type Platform = 'android' | 'ios';

/** Exports the production entry as Hermes bytecode, and returns its file. Its source map is beside it. */
export async function exportPhoneBundle(platform: Platform): Promise<string> {
  const folder = await temporaryFolder();
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', folder];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await run(expoCommand(`The ${platform} export`, args, inProject()), { quiet: true });

  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return path.join(folder, fileMetadata[platform].bundle);
}
