export type SoundEvent = "playing" | "paused" | "ended" | "failed";

/** One loaded clip. Calls made while it is still loading take effect once it has loaded. */
export interface Sound {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  /** Applies at once, without a restart or a change of pitch. */
  setRate(rate: number): void;
  position(): number;
  /** Stops the sound and frees its player. No event follows. */
  release(): void;
}

export interface Speaker {
  /** `clip` is a path under assets/audio, without its extension. */
  load(clip: string, onEvent: (event: SoundEvent) => void): Sound;
  /** Does ahead of time whatever would delay the first sound. */
  prepare?: () => void;
  /** Absent where the platform cannot tell. */
  isMuted?: () => Promise<boolean>;
}
