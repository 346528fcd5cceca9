import AsyncStorage from "@react-native-async-storage/async-storage";

import { letScreenDraw } from "./letScreenDraw";
import type { Storage } from "./storage";

export const deviceStorage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value).then(letScreenDraw),
  remove: (key) => AsyncStorage.removeItem(key),
};
