/** Returns `prefix` followed by one more than the highest number that `existingNames` give it. */
export function getNextName(prefix: string, existingNames: Iterable<string>): string {
  let highestNumber = 0;
  for (const name of existingNames) {
    const suffix = name.slice(prefix.length);
    if (name.startsWith(prefix) && /^\d{1,9}$/.test(suffix)) {
      highestNumber = Math.max(highestNumber, Number(suffix));
    }
  }
  return `${prefix}${highestNumber + 1}`;
}
