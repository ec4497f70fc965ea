/** Lets a long name wrap after an underscore, instead of in the middle of a word. */
export function formatFileName(fileName: string): string {
  return fileName.replaceAll('_', '_\u200b');
}
