/**
 * The records of a file repeat few keys, styles and categories. Keep the result for one file only:
 * a key can be a slice of the file's text, which it then holds in memory.
 */
export function memoizeByText<Value>(getValue: (text: string) => Value): (text: string) => Value {
  const entries = new Map<string, { value: Value }>();
  return (text) => {
    let entry = entries.get(text);
    if (!entry) {
      entry = { value: getValue(text) };
      entries.set(text, entry);
    }
    return entry.value;
  };
}
