import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// expo-file-system over a temporary directory. As on a phone, `create` and
// `move` reject an existing destination and a missing parent directory.

function createTemporaryDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'riseform-files-'));
}

export const Paths = {
  document: createTemporaryDirectory(),
  cache: createTemporaryDirectory(),
};

class Entry {
  constructor(...segments) {
    this.path = path.join(
      ...segments.map((segment) => segment.replace('file://', ''))
    );
  }

  get uri() {
    return `file://${this.path}`;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent }) {
    fs.mkdirSync(this.path, { recursive: intermediates && idempotent });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this.path, name));
  }
}

export class File extends Entry {
  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }

  create({ intermediates, overwrite } = {}) {
    if (intermediates)
      fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  move(destination) {
    fs.linkSync(this.path, destination.path);
    this.delete();
  }

  delete() {
    fs.unlinkSync(this.path);
  }
}
