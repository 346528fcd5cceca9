import { useRef, useState } from "react";

import { useSound } from "./useSound";

export type Playlist = {
  /** The clip being played or held on pause; -1 for none. */
  current: number;
  /** True while the whole list is playing. */
  running: boolean;
  speed: number;
  setSpeed: (speed: number) => void;
  playOne: (index: number) => void;
  toggleAll: () => void;
};

/** Clips that play singly or one after another. `onHeard` gets each one that plays to its end. */
export function usePlaylist(
  clips: string[],
  initialSpeed = 1,
  onHeard?: (index: number) => void
): Playlist {
  const sound = useSound();
  const [speed, setSpeed] = useState(initialSpeed);
  // The next clip starts from a callback made before the speed may have changed.
  const latestSpeed = useRef(initialSpeed);
  const [whole, setWhole] = useState(false);
  const { playback } = sound;

  function playRange(first: number, last: number): void {
    const onEnd = (): void => {
      onHeard?.(first);
      if (first < last) playRange(first + 1, last);
    };
    sound.play(clips[first], { rate: latestSpeed.current, onEnd });
  }

  return {
    current: playback && playback.state !== "failed" ? clips.indexOf(playback.clip) : -1,
    running: whole && sound.playing,
    speed,
    setSpeed: (next) => {
      latestSpeed.current = next;
      setSpeed(next);
      sound.loaded()?.setRate(next);
    },
    playOne: (index) => {
      setWhole(false);
      playRange(index, index);
    },
    toggleAll: () => {
      if (whole && sound.playing) return sound.pause();
      if (whole && playback?.state === "paused") return sound.resume();
      setWhole(true);
      playRange(0, clips.length - 1);
    },
  };
}
