import { ARCGIS_NULL_TEXT, type Attributes } from './sourceRecord';

function isEmptyValue(value: Attributes[string]): boolean {
  if (typeof value === 'number') return !Number.isFinite(value);
  return typeof value === 'string' && (value === ARCGIS_NULL_TEXT || value.trim() === '');
}

/** Looks up a record's attributes by normalized key, and tracks those that became fields. */
export class AttributeReader {
  private readonly keysByNormalizedKey = new Map<string, string>();
  private readonly remainingValues = new Map<string, Attributes[string]>();

  constructor(
    private readonly attributes: Attributes,
    normalizeKey: (key: string) => string,
  ) {
    for (const key of Object.keys(attributes)) {
      const value = attributes[key];
      if (value === undefined || isEmptyValue(value)) continue;
      this.keysByNormalizedKey.set(normalizeKey(key), key);
      this.remainingValues.set(key, value);
    }
  }

  listKeys(): string[] {
    return [...this.keysByNormalizedKey.keys()];
  }

  /** The text of the first of `normalizedKeys` that has a value. */
  getText(normalizedKeys: string[]): string | undefined {
    for (const normalizedKey of normalizedKeys) {
      const key = this.keysByNormalizedKey.get(normalizedKey);
      if (key !== undefined) return String(this.attributes[key]).trim();
    }
    return undefined;
  }

  /** Returns the first value that `parseText` accepts, and omits it from `getRemaining`. */
  consumeValue<Value>(
    normalizedKeys: string[],
    parseText: (text: string) => Value | undefined,
  ): Value | undefined {
    for (const normalizedKey of normalizedKeys) {
      const key = this.keysByNormalizedKey.get(normalizedKey);
      if (key === undefined) continue;
      const value = parseText(String(this.attributes[key]).trim());
      if (value === undefined) continue;
      this.remainingValues.delete(key);
      return value;
    }
    return undefined;
  }

  getRemaining(): Attributes {
    return Object.fromEntries(this.remainingValues);
  }
}
