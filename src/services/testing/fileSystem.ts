import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from 'vitest';

// The part of expo-file-system that the app uses, over a temporary folder. It throws where the phones do.

const root = fs.mkdtempSync(join(tmpdir(), 'cordeau-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

export class Directory {
  readonly uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class File extends Directory {
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open() {
    const descriptor = fs.openSync(this.uri, 'r+');
    return {
      writeBytes: (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  write = (content: string | Uint8Array) => fs.writeFileSync(this.uri, content);
  bytes = async () => new Uint8Array(fs.readFileSync(this.uri));
  base64 = async () => fs.readFileSync(this.uri, 'base64');
}

const folder = (name: string) => new Directory(fs.mkdtempSync(join(root, name)));
export const Paths = { document: folder('document'), cache: folder('cache') };
