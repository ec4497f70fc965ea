import type { FastifyInstance } from 'fastify';

const MAX_DEPTH = 16;
// A feature of 500,000 vertices with elevation has at most 2.25 million of these tokens.
const MAX_TOKEN_COUNT = 3_000_000;

/** Counts opening brackets and commas outside strings, and stops at the first exceeded limit. */
function findExceededLimit(json: string): string | null {
  let depth = 0;
  let tokenCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === '\\') index++;
    } else if (character === ']' || character === '}') {
      depth--;
    } else if (character === '[' || character === '{' || character === ',') {
      if (character !== ',') depth++;
      if (depth > MAX_DEPTH) return `JSON nesting exceeds ${MAX_DEPTH} levels`;
      if (++tokenCount > MAX_TOKEN_COUNT) return `JSON has more than ${MAX_TOKEN_COUNT} values`;
    }
  }
  return null;
}

/** Answers 400 to a JSON body whose structure would take seconds and gigabytes to parse. */
export function addBoundedJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('remove', 'remove');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      const message = findExceededLimit(body);
      if (message === null) void parseJson(request, body, done);
      else done(Object.assign(new Error(message), { statusCode: 400 }));
    },
  );
}
