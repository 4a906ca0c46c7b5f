import { definitions } from '@/lib/records/schemas';
import { COLLECTIONS, SCHEMA_NAME_BY_COLLECTION, type RecordChange } from '@/lib/records/types';

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  enum?: unknown[];
  type?: string;
  format?: string;
  pattern?: string;
  minimum?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

const schemaByName = definitions as Record<string, JsonSchema>;

function buildString({ format, pattern }: JsonSchema): string {
  if (format === 'date') return '2027-01-11';
  if (format === 'date-time') return '2027-01-11T07:00:00.000Z';
  return pattern ? '10:00' : 'Işık "ö" 😀';
}

function buildValue(schema: JsonSchema = {}): unknown {
  if (schema.$ref) return buildValue(schemaByName[schema.$ref.replace(/.*\//, '')]);
  if (schema.anyOf) return buildValue(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [name, buildValue(property)]),
      );
    case 'array':
      return [buildValue(schema.items), buildValue(schema.items)];
    case 'string':
      return buildString(schema);
    case 'boolean':
      return true;
    default:
      return (schema.minimum ?? 0) + (schema.type === 'integer' ? 1 : 1.25);
  }
}

/** One valid record of each collection, built from its schema, so that a new collection is included too. */
export function buildEveryCollection(): RecordChange[] {
  return COLLECTIONS.map((collection) => {
    const data = buildValue(schemaByName[SCHEMA_NAME_BY_COLLECTION[collection]]);
    return { collection, id: collection, data } as RecordChange;
  });
}
