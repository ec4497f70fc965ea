import type { SharedFile } from '@wildland/app/src/services/ShareSheet';
import { File, Paths } from 'expo-file-system';
import { writeAllBytes } from './writeAllBytes';

/** Returns the file's URI. It stays in the cache, because Android reads it after a dialog closes. */
export function writeExportFile({ name, bytes }: SharedFile): string {
  const file = new File(Paths.cache, 'exports', name);
  file.create({ intermediates: true, overwrite: true });
  writeAllBytes(file, bytes);
  return file.uri;
}
