export type AsyncCache<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

/** Creates an LRU cache in which concurrent reads share one load and a failed load is retried. */
export function createAsyncCache<Value>(capacity: number): AsyncCache<Value> {
  const entries = new Map<string, Promise<Value>>();

  return (key, load) => {
    const value = entries.get(key) ?? load();
    value.catch(() => entries.delete(key));

    // A Map iterates in insertion order, so its first key is the least recently used.
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > capacity) entries.delete(entries.keys().next().value!);
    return value;
  };
}
