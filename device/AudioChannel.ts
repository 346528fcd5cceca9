import type { Sound, SoundEvent, Speaker } from "./audio";
import { Signal } from "./Signal";

export type PlayOptions = {
  rate?: number;
  from?: number;
  onEnd?: () => void;
  /** The caller shows a failure itself, so the app-wide notice stays away. */
  reportsFailure?: boolean;
};

export type Playback = PlayOptions & {
  owner: string;
  clip: string;
  state: "playing" | "paused" | "failed";
};

/** The app's one voice: starting a clip ends whatever was playing, and frees its player. */
export class AudioChannel {
  private playback?: Playback;
  private sound?: Sound;
  private readonly changed = new Signal();

  constructor(readonly speaker: Speaker) {}

  getPlayback = (): Playback | undefined => this.playback;

  subscribe = this.changed.subscribe;

  play(request: Omit<Playback, "state">): void {
    this.sound?.release();
    this.publish({ ...request, state: "playing" });
    this.sound = this.speaker.load(request.clip, (event) => this.follow(event));
    this.sound.setRate(request.rate ?? 1);
    if (request.from) this.sound.seek(request.from);
    this.sound.play();
  }

  pause(): void {
    this.sound?.pause();
    this.follow("paused");
  }

  resume(): void {
    this.sound?.play();
    this.follow("playing");
  }

  stop(): void {
    this.sound?.release();
    this.sound = undefined;
    this.publish(undefined);
  }

  /** The loaded sound, for as long as `owner` has the channel. */
  soundOf(owner: string): Sound | undefined {
    return this.playback?.owner === owner ? this.sound : undefined;
  }

  private follow(event: SoundEvent): void {
    const { playback } = this;
    if (!playback || playback.state === event || playback.state === "failed") return;
    if (event !== "ended") return this.publish({ ...playback, state: event });
    this.stop();
    playback.onEnd?.();
  }

  private publish(playback: Playback | undefined): void {
    this.playback = playback;
    this.changed.notify();
  }
}
