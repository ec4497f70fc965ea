import type { File } from 'expo-file-system';

/** On Android, `File.write` makes one system call, which stops without an error when the disk fills. */
export function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  const { size } = file;
  if (size === bytes.length) return;
  file.delete();
  throw new Error(`Wrote only ${size} of ${bytes.length} bytes to ${file.name}`);
}
