import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import type { Speaker } from "./audio";
import { ExpoSound } from "./ExpoSound";
import { isMuted } from "./volume";

let session: Promise<void> | undefined;

/** The silent switch must not silence a listening course. On Android this call picks the speakerphone. */
async function prepareSession(): Promise<void> {
  if (Platform.OS !== "ios") return;
  // The volume module resets the audio category when it starts, so it goes first.
  await isMuted?.();
  // The session stays active between clips, so in any other mode music would never come back.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

export const deviceSpeaker: Speaker = {
  isMuted,
  // A failure here is met again, and shown, when a clip is played.
  prepare: () => void import("./clipFiles").catch(() => {}),
  load: (clip, onEvent) =>
    new ExpoSound(onEvent, async () => {
      // The index of some 2,700 files is its own bundle, so that start-up does not wait for it.
      const { clipFile } = await import("./clipFiles");
      await (session ??= prepareSession().catch(() => (session = undefined)));
      return createAudioPlayer(clipFile(clip), { keepAudioSessionActive: true });
    }),
};
