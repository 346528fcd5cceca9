import { useNavigation } from "expo-router";
import { useEffect, useId, useSyncExternalStore } from "react";

import { useChannel } from "@/contexts/AudioContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useToaster } from "@/contexts/ToastContext";
import type { Sound } from "@/device/audio";
import type { Playback, PlayOptions } from "@/device/AudioChannel";

export type SoundControl = {
  /** This component's playback; absent once it has ended or another has taken over. */
  playback?: Playback;
  playing: boolean;
  play: (clip: string, options?: PlayOptions) => void;
  pause: () => void;
  resume: () => void;
  stop: () => void;
  loaded: () => Sound | undefined;
};

/** A component's turn at the audio channel. Its sound ends when it, or its screen, is left. */
export function useSound(): SoundControl {
  const channel = useChannel();
  const navigation = useNavigation();
  const toaster = useToaster();
  const { strings } = usePreferences();
  const owner = useId();

  const playback = useSyncExternalStore(channel.subscribe, () => {
    const current = channel.getPlayback();
    return current?.owner === owner ? current : undefined;
  });

  useEffect(() => {
    const stop = (): void => channel.soundOf(owner) && channel.stop();
    const leaveBlur = navigation.addListener("blur", stop);
    return () => {
      leaveBlur();
      stop();
    };
  }, [channel, navigation, owner]);

  function hintIfMuted(): void {
    void channel.speaker.isMuted?.().then((muted) => {
      if (muted) toaster.show({ icon: "muted", text: strings.audio.muted });
    });
  }

  function play(clip: string, options?: PlayOptions): void {
    if (!navigation.isFocused()) return;
    channel.play({ ...options, owner, clip });
    hintIfMuted();
  }

  function resume(): void {
    if (!channel.soundOf(owner)) return;
    channel.resume();
    hintIfMuted();
  }

  return {
    playback,
    playing: playback?.state === "playing",
    play,
    pause: () => channel.soundOf(owner) && channel.pause(),
    resume,
    stop: () => channel.soundOf(owner) && channel.stop(),
    loaded: () => channel.soundOf(owner),
  };
}
