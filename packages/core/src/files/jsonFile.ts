import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';
import type { FileStore } from './FileStore';

/** Null when the file is missing or does not match `schema`. */
export async function readJsonFile<Value>(
  fileStore: FileStore,
  path: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const bytes = await fileStore.readFile(path);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), bytes && strFromU8(bytes));
  return result.success ? result.output : null;
}

export function writeJsonFile(fileStore: FileStore, path: string, value: unknown): Promise<void> {
  return fileStore.writeFile(path, strToU8(JSON.stringify(value)));
}
