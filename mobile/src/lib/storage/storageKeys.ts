import type { ShardPath } from './launchIndex';

/** `device` values belong to the phone; `owner` values belong to one namespace. */
export type ValueScope = 'device' | 'owner';

export function getShardKey(namespace: string, path: ShardPath): string {
  return `kadran/${namespace}/records/${path}`;
}

export function getChunkKey(namespace: string, chunkId: string): string {
  return `kadran/${namespace}/chunks/${chunkId}`;
}

export function getValueKey(namespace: string, scope: ValueScope, name: string): string {
  return scope === 'device' ? `kadran/${name}` : `kadran/${namespace}/values/${name}`;
}
