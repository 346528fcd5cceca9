import { NativeModules } from "react-native";

import type { Speaker } from "./audio";

// The package throws on import where its native half is missing, as it is in Expo Go.
export const isMuted: Speaker["isMuted"] = NativeModules.VolumeManager
  ? async () => {
      const { getVolume } = await import("react-native-volume-manager");
      return (await getVolume()).volume === 0;
    }
  : undefined;
