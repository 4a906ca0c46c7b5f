// `device` values that decide whose records are open. Each has a second copy, because a fallback to
// defaults would show or upload one account's records to another.
import type { z } from 'zod';

import type { Database } from './Database';

export async function readMirroredValue<Value>(
  database: Database,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const value = await database.readValue('device', name, schema);
  if (value !== undefined) return value;
  const mirroredValue = await database.readValue('device', `${name}Mirror`, schema);
  if (mirroredValue !== undefined) database.writeValue('device', name, mirroredValue);
  return mirroredValue;
}

export function writeMirroredValue(database: Database, name: string, value: unknown): void {
  database.writeValue('device', name, value);
  database.writeValue('device', `${name}Mirror`, value);
}
