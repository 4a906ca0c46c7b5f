const MAX_RECENT_COUNT = 256;

/**
 * An immutable map from record id to shard name. An update copies only the recent entries, and the whole map
 * once per `MAX_RECENT_COUNT` ids.
 */
export class ShardIndex {
  constructor(
    private readonly baseEntries: ReadonlyMap<string, string> = new Map(),
    private readonly recentEntries: ReadonlyMap<string, string> = new Map(),
  ) {}

  get(id: string): string | undefined {
    return this.recentEntries.get(id) ?? this.baseEntries.get(id);
  }

  listIds(): string[] {
    return [...new Set([...this.baseEntries.keys(), ...this.recentEntries.keys()])];
  }

  /** Returns the same index if `entries` is empty. */
  addEntries(entries: ReadonlyMap<string, string>): ShardIndex {
    if (entries.size === 0) return this;
    const recentEntries = mergeMaps(this.recentEntries, entries);
    return recentEntries.size > MAX_RECENT_COUNT
      ? new ShardIndex(mergeMaps(this.baseEntries, recentEntries))
      : new ShardIndex(this.baseEntries, recentEntries);
  }
}

function mergeMaps(first: ReadonlyMap<string, string>, second: ReadonlyMap<string, string>) {
  const merged = new Map(first);
  second.forEach((value, key) => merged.set(key, value));
  return merged;
}
