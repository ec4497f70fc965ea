import { MAP_FONT_STACK } from '@wildland/app/src/features/map/scene/mapScene';
import { Directory, File, Paths } from 'expo-file-system';
import base64ByRange from '../../generated/glyphs.json';

/** Writes the bundled label glyphs to files on first use, and returns their URL template. */
export function installGlyphs(): string {
  const directory = new Directory(Paths.cache, 'glyphs', MAP_FONT_STACK.join());
  const completionMarker = new File(directory, 'complete');
  if (!completionMarker.exists) {
    directory.create({ intermediates: true, idempotent: true });
    for (const [range, base64] of Object.entries(base64ByRange)) {
      new File(directory, `${range}.pbf`).write(base64, { encoding: 'base64' });
    }
    completionMarker.create();
  }
  return `${directory.parentDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}
