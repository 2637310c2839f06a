import * as fs from 'node:fs';
import { basename, extname, join } from 'node:path';
import { phone } from '../hardware';

const TYPES: Record<string, string> = { '.jpg': 'image/jpeg', '.png': 'image/png', '.pdf': 'application/pdf' };

/** expo-file-system over a real folder. Like it, this throws for a missing parent and for a target that exists. */
class Entry {
  readonly path: string;

  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === 'string' ? part.replace('file://', '') : part.path)));
  }
  get uri(): string {
    return `file://${this.path}`;
  }
  get name(): string {
    return basename(this.path);
  }
  get exists(): boolean {
    return fs.existsSync(this.path);
  }
  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}): void {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list(): File[] {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get size(): number {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get type(): string {
    return TYPES[extname(this.path)] ?? '';
  }
  write(content: string | Uint8Array): void {
    fs.writeFileSync(this.path, content);
  }
  async copy(target: File, { overwrite = false } = {}): Promise<void> {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async upload(url: string, { httpMethod = 'POST', ...init }: RequestInit & { httpMethod?: string }) {
    const response = await fetch(url, { ...init, method: httpMethod, body: fs.readFileSync(this.path) });
    return { status: response.status, body: await response.text() };
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(phone.folder);
  },
  get cache(): Directory {
    return new Directory(phone.folder);
  },
};
