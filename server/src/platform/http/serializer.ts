import buildSerializer, {type Schema} from 'fast-json-stringify';
import type {FastifySerializerCompiler} from 'fastify';
import * as z from 'zod';

const serializers = new WeakMap<z.ZodType, (data: unknown) => string>();

/** Writes only the fields that a reply's schema names, so a wider row can't leak. */
export function serializerOf(schema: z.ZodType) {
  let serialize = serializers.get(schema);
  if (!serialize) {
    // This target writes `nullable`, which compiles to a plain check; `anyOf` would run a validator.
    serialize = buildSerializer(z.toJSONSchema(schema, {target: 'openapi-3.0'}) as Schema);
    serializers.set(schema, serialize);
  }
  return serialize;
}

export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({schema}) =>
  serializerOf(schema);
