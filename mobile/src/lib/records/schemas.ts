import { z } from 'zod';

import definitions from '@/lib/api/generated/definitions.json';

import { SCHEMA_NAME_BY_COLLECTION, type Collection, type RecordData } from './types';

/** The server's JSON Schema definitions. Forms read their limits from here. */
export { definitions };

const schemaByCollection = new Map<Collection, z.ZodType>();

/** Returns the validator for a collection's `data`, built from the server's own schema on first use. */
export function getDataSchema<C extends Collection>(collection: C): z.ZodType<RecordData<C>> {
  let schema = schemaByCollection.get(collection);
  if (!schema) {
    const jsonSchema = { $defs: definitions, ...definitions[SCHEMA_NAME_BY_COLLECTION[collection]] };
    schema = z.fromJSONSchema(jsonSchema as z.core.JSONSchema.JSONSchema);
    schemaByCollection.set(collection, schema);
  }
  return schema as z.ZodType<RecordData<C>>;
}
