import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/src/lib/services/services";

export const asyncStorage: KeyValueStorage = {
  getKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.filter((pair): pair is [string, string] => pair[1] !== null);
  },
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  clear: () => AsyncStorage.clear(),
};
