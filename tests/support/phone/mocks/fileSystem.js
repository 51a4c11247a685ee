// expo-file-system over a temporary directory.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'mapire-phone-'));

class Entry {
  constructor(...segments) {
    this.path = path.join(
      ...segments.map((segment) => segment.path ?? segment.replace('file://', '')),
    );
    this.uri = `file://${this.path}`;
    this.name = path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  copy(destination, { overwrite = false } = {}) {
    return fs.promises.copyFile(
      this.path,
      destination.path,
      overwrite ? 0 : fs.constants.COPYFILE_EXCL,
    );
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      size: this.size,
      offset: 0,
      readBytes(length) {
        const bytes = Buffer.alloc(length);
        this.offset += fs.readSync(descriptor, bytes, 0, length, this.offset);
        return Uint8Array.from(bytes);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  base64() {
    return fs.promises.readFile(this.path, 'base64');
  }

  async upload(url, { httpMethod, headers, signal, onProgress }) {
    const bytes = fs.readFileSync(this.path);
    onProgress({ bytesSent: 0, totalBytes: bytes.length });
    const response = await fetch(url, { method: httpMethod, headers, body: bytes, signal });
    return { status: response.status, body: await response.text() };
  }
}

export const Paths = {
  cache: new Directory(rootDirectory, 'cache'),
  document: new Directory(rootDirectory, 'document'),
};
Object.values(Paths).forEach((directory) => directory.create());

/** Writes `bytes` to the cache directory, as a picker or a recorder does, and returns the URI. */
export function writeCacheFile(bytes, extension) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.${extension}`);
  fs.writeFileSync(file.path, bytes);
  return file.uri;
}

export function purgeCache() {
  Paths.cache.delete();
  Paths.cache.create();
}
