import type { AudioPlayer, AudioStatus } from "expo-audio";

import type { Sound, SoundEvent } from "./audio";
import { onPlayRefused } from "./playRefusals";

/** One expo-audio player for one clip. Android stalls if players pile up, so each is released. */
export class ExpoSound implements Sound {
  private player?: AudioPlayer;
  private subscription?: { remove(): void };
  private loaded = false;
  private released = false;
  private wantsPlay = false;
  private rate = 1;
  /** Where a seek is heading. Until it lands, the player still reports the old position. */
  private target?: { seconds: number };
  private lastEvent?: SoundEvent;

  constructor(
    private readonly onEvent: (event: SoundEvent) => void,
    createPlayer: () => Promise<AudioPlayer>
  ) {
    createPlayer()
      .then((player) => this.attach(player))
      .catch(() => this.emit("failed"));
  }

  play(): void {
    this.wantsPlay = true;
    this.lastEvent = undefined;
    if (!this.loaded || this.target) return;
    onPlayRefused(() => this.emit("paused"));
    this.player?.play();
  }

  pause(): void {
    this.wantsPlay = false;
    if (this.loaded) this.player?.pause();
  }

  seek(seconds: number): void {
    const target = { seconds };
    this.target = target;
    if (!this.loaded) return;
    // Without zero tolerances iOS may land well away from the sentence.
    this.player?.seekTo(seconds, 0, 0).then(
      () => {
        if (this.target !== target) return;
        this.target = undefined;
        if (this.wantsPlay) this.play();
      },
      () => this.emit("failed")
    );
  }

  setRate(rate: number): void {
    this.rate = rate;
    // "high" is the only quality at which the web player keeps the pitch.
    if (this.loaded) this.player?.setPlaybackRate(rate, "high");
  }

  position(): number {
    return this.target?.seconds ?? this.player?.currentTime ?? 0;
  }

  release(): void {
    this.released = true;
    this.subscription?.remove();
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
    this.player = undefined;
  }

  private attach(player: AudioPlayer): void {
    this.player = player;
    if (this.released) return this.release();
    this.subscription = player.addListener("playbackStatusUpdate", (status) => this.follow(status));
    this.beginIfLoaded();
  }

  private beginIfLoaded(): void {
    // The player is asked, because on the web a status claims to be loaded from the start.
    if (!this.player?.isLoaded) return;
    this.loaded = true;
    this.setRate(this.rate);
    if (this.target) this.seek(this.target.seconds);
    else if (this.wantsPlay) this.play();
  }

  private follow({ error, didJustFinish, playing, isBuffering }: AudioStatus): void {
    if (error) return this.emit("failed");
    if (!this.loaded) return this.beginIfLoaded();
    if (this.target) return;
    if (didJustFinish) this.emit("ended");
    else if (playing && this.player?.playing) this.emit("playing");
    else if (this.lastEvent === "playing" && !isBuffering && this.player?.paused)
      this.emit("paused");
  }

  /** Repeats are dropped: the web player reports the end of a clip twice. */
  private emit(event: SoundEvent): void {
    if (this.released || event === this.lastEvent) return;
    this.lastEvent = event;
    this.wantsPlay = event === "playing";
    this.onEvent(event);
  }
}
