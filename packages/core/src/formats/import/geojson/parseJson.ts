import stripJsonComments from 'strip-json-comments';
import type { Task } from '../../../time/task';
import { toObject } from './geometryParts';

type Reviver = (key: string, value: unknown) => unknown;

/** Also accepts the comments and trailing commas of hand-edited files, and Python's `NaN`. */
function parseLenientJson(text: string, reviver?: Reviver): unknown {
  try {
    return JSON.parse(text, reviver);
  } catch {
    const strictText = stripJsonComments(text, { trailingCommas: true }).replace(
      /("(?:[^"\\]|\\.)*")|NaN|-?Infinity/g,
      (_token, quotedText?: string) => quotedText ?? 'null',
    );
    return JSON.parse(strictText, reviver);
  }
}

/** Returns the index after the quote that closes the string whose content starts at `start`. */
function findStringEnd(text: string, start: number): number {
  let quoteIndex = text.indexOf('"', start);
  while (quoteIndex !== -1) {
    let backslashCount = 0;
    while (text[quoteIndex - backslashCount - 1] === '\\') backslashCount++;
    if (backslashCount % 2 === 0) return quoteIndex + 1;
    quoteIndex = text.indexOf('"', quoteIndex + 1);
  }
  return text.length;
}

/** Yields the range of each object that is nested in exactly one other object. */
function* findNestedObjects(text: string): Generator<[start: number, end: number]> {
  // A comment is matched whole, so that its quotes and braces do not count.
  const tokenPattern = /["{}]|\/(?:\/[^\n]*\n|\*[^]*?\*\/)/g;
  let depth = 0;
  let start = 0;
  while (tokenPattern.test(text)) {
    const end = tokenPattern.lastIndex;
    const token = text[end - 1];
    if (token === '"') tokenPattern.lastIndex = findStringEnd(text, end);
    if (token === '{' && ++depth === 2) start = end - 1;
    if (token === '}' && --depth === 1) yield [start, end];
  }
}

/**
 * `JSON.parse` as a task. One call on a large collection would block the UI for seconds, so each
 * feature is parsed separately and a placeholder with its index stands in for it meanwhile.
 */
export function* parseJson(text: string): Task<unknown> {
  const objects: unknown[] = [];
  let outerText = '';
  let offset = 0;
  for (const [start, end] of findNestedObjects(text)) {
    outerText += `${text.slice(offset, start)}{"$objectIndex":${objects.length}}`;
    objects.push(parseLenientJson(text.slice(start, end)));
    offset = end;
    yield offset / text.length;
  }
  if (objects.length === 0) return parseLenientJson(text);
  return parseLenientJson(outerText + text.slice(offset), (_key, value) => {
    const { $objectIndex } = toObject(value);
    return typeof $objectIndex === 'number' ? objects[$objectIndex] : value;
  });
}
