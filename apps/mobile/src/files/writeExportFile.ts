import type { SharedFile } from '@wildland/app/src/services/ShareSheet';
import { File, Paths } from 'expo-file-system';

/** Returns the file's URI. It stays in the cache, because Android reads it after a dialog closes. */
export function writeExportFile({ name, bytes }: SharedFile): string {
  const file = new File(Paths.cache, 'exports', name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}
