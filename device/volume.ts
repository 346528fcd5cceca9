import { NativeModules } from "react-native";

import type { Speaker } from "./audio";

async function isVolumeZero(): Promise<boolean> {
  try {
    const { getVolume } = await import("react-native-volume-manager");
    return (await getVolume()).volume === 0;
  } catch {
    // It only feeds a hint, which must not stand in the way of the sound.
    return false;
  }
}

// The package throws on import where its native half is missing, as it is in Expo Go.
export const isMuted: Speaker["isMuted"] = NativeModules.VolumeManager ? isVolumeZero : undefined;
