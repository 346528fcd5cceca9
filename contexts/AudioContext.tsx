import { createContext, type ReactNode, useEffect, useState } from "react";

import type { Speaker } from "@/device/audio";
import { AudioChannel } from "@/device/AudioChannel";

import { useProvided } from "./useProvided";

const PREPARE_AFTER_MILLISECONDS = 1000;

const ChannelContext = createContext<AudioChannel | undefined>(undefined);

export function AudioProvider({
  speaker,
  children,
}: {
  speaker: Speaker;
  children: ReactNode;
}): ReactNode {
  const [channel] = useState(() => new AudioChannel(speaker));

  useEffect(() => {
    const timer = setTimeout(() => speaker.prepare?.(), PREPARE_AFTER_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [speaker]);
  return <ChannelContext value={channel}>{children}</ChannelContext>;
}

export function useChannel(): AudioChannel {
  return useProvided(ChannelContext, "AudioProvider");
}
