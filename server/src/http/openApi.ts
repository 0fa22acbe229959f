import { ERROR_STATUS } from '@bulkhead/protocol/errors';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const refusal = z.object({
  code: z.enum(Object.keys(ERROR_STATUS)),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

/** A schema's input side is what travels, in a reply as much as in a request. */
function wireForm(schema: z.ZodType): object {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const describeParts = (parts: object): object =>
  Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [
      name,
      part instanceof z.ZodType ? wireForm(part) : part,
    ]),
  );

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addSchema({ $id: 'Refusal', description: 'A refusal', ...wireForm(refusal) });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bulkhead', version: String(WIRE_VERSION) },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform({ schema, url }) {
      if (!schema?.response) return { url, schema: { hide: true } };
      const response = { ...describeParts(schema.response), default: { $ref: 'Refusal#' } };
      return { url, schema: { ...describeParts(schema), response } };
    },
  });
}
