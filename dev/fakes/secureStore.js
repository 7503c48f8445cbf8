/** `items` exposes the stored values to tests. */
export function createSecureStoreFake(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItem: jest.fn(async (key) => void items.delete(key)),
  };
}
