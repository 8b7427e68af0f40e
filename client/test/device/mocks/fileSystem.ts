import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on a real temporary folder. Like the library, it throws on a missing entry.

const root = fs.mkdtempSync(path.join(tmpdir(), 'binocle-phone-'));
const join = (...parts) => parts.map((part) => part.uri ?? part).join('/');

class Entry {
  constructor(...parts) {
    this.uri = join(...parts);
    this.path = fileURLToPath(this.uri);
    this.name = path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  move(destination) {
    return fs.promises.rename(this.path, destination.path);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  cache: new Directory(pathToFileURL(root).href, 'cache'),
  document: new Directory(pathToFileURL(root).href, 'documents'),
  join,
};

export function plantFile(...parts) {
  const file = new File(...parts);
  fs.mkdirSync(path.dirname(file.path), { recursive: true });
  fs.writeFileSync(file.path, 'a picture');
  return file;
}

afterEach(() => fs.rmSync(root, { recursive: true, force: true }));
