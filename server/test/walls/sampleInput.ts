/** Makes a valid input for any declared schema, so that a route is walked as soon as it exists. */
import { z } from 'zod';

const BYTES = Buffer.alloc(32, 1);
const PLAIN_VALUES = [
  null,
  1,
  true,
  'someone@example.com',
  'x'.repeat(22),
  BYTES.toString('base64url'),
  BYTES,
];

/** `named` gives the value for each field of that name, optional or not, at any depth. */
export function sampleInput(
  schema: z.ZodType,
  named: Record<string, unknown>,
  field = '',
): unknown {
  if (field in named && schema.safeParse(named[field]).success) return named[field];
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) return undefined;
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.ZodType>(schema.shape);
    return Object.fromEntries(
      fields.map(([name, inner]) => [name, sampleInput(inner, named, name)]),
    );
  }
  if (schema instanceof z.ZodUnion)
    return sampleInput(schema.options[0] as z.ZodType, named, field);
  if (schema instanceof z.ZodEnum) return schema.options[0];
  if (schema instanceof z.ZodLiteral) return [...schema.values][0];
  if (schema instanceof z.ZodArray) {
    return schema.safeParse([]).success
      ? []
      : [sampleInput(schema.element as z.ZodType, named, field)];
  }
  const index = PLAIN_VALUES.findIndex((value) => schema.safeParse(value).success);
  if (index < 0) throw new Error(`Give the access test a value for the field "${field}"`);
  return PLAIN_VALUES[index];
}
