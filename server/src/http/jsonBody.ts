import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_JSON_VALUES } from '@bulkhead/protocol/limits/accounts';
import { MAX_NESTING_DEPTH } from '@bulkhead/protocol/limits/messages';
import type { FastifyInstance } from 'fastify';

/** PostgreSQL cannot store one, and SQLite would, so it is refused before either sees it. */
export const nulRefusal = (): Refusal =>
  new Refusal('invalid_request', 'Text cannot contain a NUL character');

/** Looks at the text before it is parsed, so that a hostile shape is never built in memory. */
function findFault(json: string): Refusal | null {
  let depth = 0;
  let values = 1;
  let inString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') {
      index += 1;
      if (json.startsWith('u0000', index)) return nulRefusal();
    } else if (character === '"') {
      inString = !inString;
    } else if (!inString) {
      const opens = character === '{' || character === '[';
      if ((opens || character === ',') && (values += 1) > MAX_JSON_VALUES) {
        return new Refusal('too_large', 'The request holds too many values');
      }
      if (opens) depth += 1;
      if (character === '}' || character === ']') depth -= 1;
      if (depth > MAX_NESTING_DEPTH) {
        return new Refusal('invalid_request', 'The request is nested too deeply');
      }
    }
  }
  return null;
}

export function acceptOnlyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const fault = findFault(json);
      if (fault || json === '') done(fault, undefined);
      else void parse(request, json, done);
    },
  );
}
