import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Storage } from "./storage";

export const deviceStorage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
