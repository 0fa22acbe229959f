/** The log holds no content, tokens, email addresses, network addresses or query strings. */
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

const MAX_MESSAGE_CHARACTERS = 500;
const EMAIL_ADDRESS = /[^\s<>"'(]+@[^\s<>"')]+/g;

/** Libraries hang rows, requests and recipients on their errors, so only known fields are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  // A parser's message quotes its input.
  const message = error instanceof SyntaxError ? '' : error.message;
  return {
    type: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: message.slice(0, MAX_MESSAGE_CHARACTERS).replace(EMAIL_ADDRESS, '[address]'),
    stack: error.stack?.match(/(?<=^ {4})at .+/gm),
  };
}

export const createLog = (level: string, destination: DestinationStream): Logger =>
  pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: describeError,
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
      },
      hooks: {
        // Given an error and no message, pino would log the error's own message unfiltered.
        logMethod(parameters, method) {
          const [subject, message] = parameters;
          if (typeof subject === 'string') return method.apply(this, parameters);
          const quotesError = (subject as { err?: Error }).err?.message === message;
          return method.call(this, subject, message && !quotesError ? message : 'An error');
        },
      },
    },
    destination,
  );
