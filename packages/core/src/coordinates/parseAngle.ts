export interface Angle {
  /** Degrees, then minutes and seconds where given. None is negative. */
  components: number[];
  sign: string | undefined;
  hemisphere: string | undefined;
  /** Known from a label or a hemisphere letter. */
  axis: string | undefined;
  /** Whether a degree mark or a hemisphere letter shows where the angle starts or ends. */
  isDelimited: boolean;
}

const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const ANGLE_PATTERN = new RegExp(
  `^(?:(LAT|LON) )?(?:([NSEW]) )?(?:([+-]) )?${NUMBER}( °)?` +
    `(?: ${NUMBER}(?: ')?(?: ${NUMBER}(?: ")?)?)?(?: ([NSEW]))?$`,
);
const PACKED_PATTERN = /^(\d{2,3})(\d\d(?:\.\d+)?)(\d\d(?:\.\d+)?)?$/;
const HEMISPHERE_AXES: Record<string, string> = { N: 'LAT', S: 'LAT', E: 'LON', W: 'LON' };

export function splitTokens(text: string): string[] {
  // A hyphen after a whole number separates components (37-44-12). Elsewhere it is a sign.
  const spacedText = text.replace(/([\d.]+)-(?=\d)/g, (match, number: string) =>
    number.includes('.') ? match : `${number} `,
  );
  return spacedText.match(/[\d.]+|LAT|LON|BY|\S/g) ?? [];
}

/** Reads `tokens` as one latitude or longitude, without checking ranges. */
export function parseAngle(tokens: string[]): Angle | undefined {
  const match: (string | undefined)[] | null = ANGLE_PATTERN.exec(tokens.join(' '));
  if (!match) return undefined;
  const [, label, prefix, sign, degrees = '', degreeMark, minutes, seconds, suffix] = match;
  if (prefix && suffix) return undefined;
  const hemisphere = prefix ?? suffix;
  const axis = hemisphere ? HEMISPHERE_AXES[hemisphere] : label;
  if (label && label !== axis) return undefined;

  // Flight restrictions and GPS units omit the separators: 374412N, 3744.212N.
  const packedMatch = hemisphere && !minutes ? PACKED_PATTERN.exec(degrees) : null;
  const numbers = (packedMatch?.slice(1) ?? [degrees, minutes, seconds]).filter(
    (number) => number !== undefined,
  );
  if (numbers.slice(0, -1).some((number) => number.includes('.'))) return undefined;

  const isDelimited = Boolean(degreeMark ?? hemisphere);
  return { components: numbers.map(Number), sign, hemisphere, axis, isDelimited };
}

export function getMagnitudeDeg({ components }: Angle): number {
  return components.reduce((sum, component, index) => sum + component / 60 ** index, 0);
}

export function getSignedDeg(angle: Angle): number {
  const isNegative = angle.sign === '-' || angle.hemisphere === 'S' || angle.hemisphere === 'W';
  return isNegative ? -getMagnitudeDeg(angle) : getMagnitudeDeg(angle);
}

/** A message for the user if `angle` is invalid on either axis. */
export function findAngleError({ components, sign, hemisphere }: Angle): string | undefined {
  const [, minutes = 0, seconds = 0] = components;
  if (minutes >= 60) return `Minutes must be under 60, not ${minutes}.`;
  if (seconds >= 60) return `Seconds must be under 60, not ${seconds}. Is a decimal point missing?`;
  if (sign && hemisphere && (sign === '-') !== 'SW'.includes(hemisphere)) {
    return `The ${sign} sign and the letter ${hemisphere} disagree. Use one of them.`;
  }
  return undefined;
}
