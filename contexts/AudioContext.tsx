import { createContext, type ReactNode, useState } from "react";

import type { Speaker } from "@/device/audio";
import { AudioChannel } from "@/device/AudioChannel";

import { useProvided } from "./useProvided";

const ChannelContext = createContext<AudioChannel | undefined>(undefined);

export function AudioProvider({
  speaker,
  children,
}: {
  speaker: Speaker;
  children: ReactNode;
}): ReactNode {
  const [channel] = useState(() => new AudioChannel(speaker));
  return <ChannelContext value={channel}>{children}</ChannelContext>;
}

export function useChannel(): AudioChannel {
  return useProvided(ChannelContext, "AudioProvider");
}
