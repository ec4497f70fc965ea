import globals from 'globals';

/** The web and Node globals that Hermes, React Native or Expo provide in full. */
const PHONE_GLOBALS = new Set([
  'AbortController',
  'AbortSignal',
  'DOMException',
  'Headers',
  'ReadableStream',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'structuredClone',
  // Metro resolves `process.env` and `require.context`.
  'process',
  'require',
]);

const MISSING_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

/** Rejects the APIs that work in Node and in browsers, and so in every test, but not on the phone. */
export const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...Object.keys({ ...globals.browser, ...globals.node })
      .filter((name) => !PHONE_GLOBALS.has(name))
      .map((name) => ({ name, message: 'The phone lacks it, or implements only part of it.' })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted' },
    { property: 'throwIfAborted' },
    { object: 'signal', property: 'reason' },
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'NewExpression[callee.name="TextDecoder"][arguments.0][arguments.0.value!="utf-8"]',
      message: 'The phone’s TextDecoder supports only UTF-8. Use @exodus/bytes.',
    },
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
    },
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes does not support the regular expression flag v.',
    },
  ],
};
