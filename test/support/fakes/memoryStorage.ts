export function createMemoryStorage(items: Record<string, string> = {}) {
  return {
    items,
    getItem: async (key: string): Promise<string | null> => items[key] ?? null,
    async setItem(key: string, value: string) {
      items[key] = value;
    }
  };
}
