import AsyncStorage from '@react-native-async-storage/async-storage';

/** `outbox` and `draft` hold unsent work. `local` holds what the server can supply again. */
type Collection = 'outbox' | 'draft' | 'local';

/** One user's JSON values. Each has its own key, because Android fails on a value near 2 MB. */
export function openUserStorage<Value>(userId: string, collection: Collection) {
  const prefix = `${userId}:${collection}:`;
  const listKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    async read(key: string): Promise<Value | undefined> {
      const text = await AsyncStorage.getItem(prefix + key);
      return text === null ? undefined : JSON.parse(text);
    },
    async readAll(): Promise<Map<string, Value>> {
      const entries = await AsyncStorage.multiGet(await listKeys());
      return new Map(
        entries.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text ?? 'null')])
      );
    },
    write: (key: string, value: Value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    remove: (key: string) => AsyncStorage.removeItem(prefix + key),
    removeAll: async () => AsyncStorage.multiRemove(await listKeys()),
  };
}

export type UserStorage<Value> = ReturnType<typeof openUserStorage<Value>>;
