/** `items` is the stored data; setting `isFull` makes every write reject. */
export function createFakeStorage() {
  const storage = {
    items: new Map<string, string>(),
    isFull: false,
    getItem: (key: string) => Promise.resolve(storage.items.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...storage.items.keys()]),
    removeItem: (key: string) => Promise.resolve(void storage.items.delete(key)),
    setItem: (key: string, value: string) =>
      storage.isFull
        ? Promise.reject(new Error(`write key ${key}: storage is full`))
        : Promise.resolve(void storage.items.set(key, value)),
  };
  return storage;
}
