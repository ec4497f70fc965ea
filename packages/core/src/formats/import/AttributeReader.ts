import { ARCGIS_NULL_TEXT, normalizeKey, type Attributes } from './sourceRecord';

/** Looks up a record's attributes by normalized key, and tracks those that became fields. */
export class AttributeReader {
  private readonly keysByNormalizedKey = new Map<string, string>();
  private readonly consumedKeys = new Set<string>();

  /** `normalizedKeyCache` is shared between the records of a file, which repeat the same keys. */
  constructor(
    private readonly attributes: Attributes,
    normalizedKeyCache: Map<string, string>,
  ) {
    for (const key of Object.keys(attributes)) {
      if (!this.hasValue(key)) continue;
      const normalizedKey = normalizedKeyCache.get(key) ?? normalizeKey(key);
      normalizedKeyCache.set(key, normalizedKey);
      this.keysByNormalizedKey.set(normalizedKey, key);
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
      this.consumedKeys.add(key);
      return value;
    }
    return undefined;
  }

  getRemaining(): Attributes {
    const remaining: Attributes = {};
    for (const [key, value] of Object.entries(this.attributes)) {
      if (this.hasValue(key) && !this.consumedKeys.has(key)) remaining[key] = value;
    }
    return remaining;
  }

  private hasValue(key: string): boolean {
    const value = this.attributes[key];
    if (typeof value === 'number') return Number.isFinite(value);
    return typeof value !== 'string' || (value !== ARCGIS_NULL_TEXT && value.trim() !== '');
  }
}
