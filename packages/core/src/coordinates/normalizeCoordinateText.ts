const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[\u200b-\u200f\u202a-\u202e]/g, ''],
  [/[‐‑‒–—−]/g, '-'],
  [/[′’‘`´ʹ]/g, "'"],
  [/[″”“ʺ]|''/g, '"'],
  [/[º˚⁰*^]/g, '°'],
  [/^\s*GEO:([^,]+,[^,;?]+).*/, '$1'],
  // NAD 83 and WGS 84 differ by about 2 m, less than the error of a phone's GPS.
  [/WGS[\s-]*84|NAD[\s-]*83|\b(?:UTM|USNG|MGRS|ZONE)\b/g, ' '],
  [/LAT(?:ITUDE)?\s*[/,]\s*(?:LONGITUDE|LONG|LON|LNG)/g, ' '],
  [/LAT(?:ITUDE)?\.?/g, 'LAT'],
  [/(?:LONGITUDE|LONG|LON|LNG)\.?/g, 'LON'],
  [/(N)ORTH(?:ING)?|(S)OUTH|(E)AST(?:ING)?|(W)EST/g, '$1$2$3$4'],
  [/DEG(?:REES?)?\.?/g, '°'],
  [/MIN(?:UTES?)?\.?/g, "'"],
  [/SEC(?:ONDS?)?\.?/g, '"'],
  [/(\d)\s*D\s*([\d.]+)\s*M\s*([\d.]+)S/g, `$1°$2'$3"`],
  [/(\d)\s*D\s*([\d.]+)\s*M/g, "$1°$2'"],
  [/[()[\]:=]/g, ' '],
  [/\s+/g, ' '],
  [/^[ "']+|[ .,;]+$/g, ''],
];

/** Reduces typed or pasted coordinates to upper case with one spelling for each mark and word. */
export function normalizeCoordinateText(text: string): string {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  );
  const hasDecimalCommas =
    !normalizedText.includes('.') && normalizedText.match(/\d,(?=\d)/g)?.length === 2;
  return hasDecimalCommas ? normalizedText.replace(/(\d),(?=\d)/g, '$1.') : normalizedText;
}
