import type { FileStore } from '../files/FileStore';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 50e9;

  readFile = async (path: string) => this.files.get(path) ?? null;

  writeFile = async (path: string, bytes: Uint8Array) => {
    if (bytes.length > this.freeBytes) throw new Error('ENOSPC: no space left on device');
    this.files.set(path, bytes);
  };

  getFileSize = async (path: string) => this.files.get(path)?.length ?? null;

  deleteFile = async (path: string) => void this.files.delete(path);

  deleteDirectory = async (path: string) => {
    for (const filePath of this.listPaths(path)) this.files.delete(filePath);
  };

  getFreeBytes = async () => this.freeBytes;

  getMapUrl = (path: string) => `file:///documents/${path}`;

  listPaths(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`)).sort();
  }
}
