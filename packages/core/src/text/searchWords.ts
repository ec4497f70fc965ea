/** Lowercases `text` and removes its accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['`‘’ʻʼ]/g, '')
    .replace(/œ/g, 'oe');
}

/** Splits `text` into normalized words, without punctuation. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z\d]+/g) ?? [];
}

/** Whether each of `queryWords` starts one of `words`, in any order. */
export function hasWordPrefixes(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
