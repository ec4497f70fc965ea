/** Whether `url`, which the system opened the app with, refers to a file instead of a route. */
export function isFileUri(url: string): boolean {
  return /^(file|content):\/\//.test(url);
}

/** The last path segment. Android encodes a whole document path in one segment. */
export function getFileName(url: string): string {
  const path = url.replace(/[?#].*/, '');
  const decodedPath = new URLSearchParams(`path=${path.replace(/[+&]/g, encodeURIComponent)}`).get(
    'path',
  );
  return decodedPath?.match(/[^/:]+/g)?.pop() ?? url;
}

/** Keeps expo-router from treating a file's URI as a route. `FilePicker` reports the file. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isFileUri(path) ? '/import' : path;
}
