/**
 * Files that stay on the device until the app deletes them. Paths are relative and separated by
 * slashes. Persist paths, never URLs: iOS moves the app's directory on each update.
 */
export interface FileStore {
  /** Resolves to null when there is no such file. */
  readFile: (path: string) => Promise<Uint8Array | null>;
  /** Creates missing directories. A write that is interrupted leaves no partial file at `path`. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** The size in bytes, or null when there is no such file. */
  getFileSize: (path: string) => Promise<number | null>;
  /** Does nothing when there is no such file. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes everything under `path`. Does nothing when there is no such directory. */
  deleteDirectory: (path: string) => Promise<void>;
  getFreeBytes: () => Promise<number>;
  /** The URL from which the map loads `path`, which may contain `{z}`, `{x}` and `{y}`. */
  getMapUrl: (path: string) => string;
}
