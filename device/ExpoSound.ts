import type { AudioPlayer, AudioStatus } from "expo-audio";
import { Platform } from "react-native";

import type { Sound, SoundEvent } from "./audio";
import { onPlayRefused } from "./playRefusals";

// Native players report their rate in single precision.
const RATE_TOLERANCE = 0.01;

/** One expo-audio player for one clip. Android stalls if players pile up, so each is released. */
export class ExpoSound implements Sound {
  private player?: AudioPlayer;
  private subscription?: { remove(): void };
  private ready = false;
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
    // A pause that is still being reported must not undo this.
    if (!this.wantsPlay) this.lastEvent = undefined;
    this.wantsPlay = true;
    if (!this.ready || this.target) return;
    onPlayRefused(() => this.emit("paused"));
    try {
      this.player?.play();
    } catch {
      // iOS throws when it is denied the audio session, as it can be during a call.
      this.emit("failed");
    }
  }

  pause(): void {
    this.wantsPlay = false;
    if (this.ready) this.player?.pause();
  }

  seek(seconds: number): void {
    const target = { seconds };
    this.target = target;
    if (!this.ready) return;
    // Without zero tolerances iOS may land well away from the sentence.
    this.player?.seekTo(seconds, 0, 0).then(
      () => this.target === target && this.land(seconds),
      () => this.emit("failed")
    );
  }

  setRate(rate: number): void {
    this.rate = rate;
    // The web player keeps the pitch only at "high". On iOS "medium" is the method meant for speech.
    const quality = Platform.OS === "web" ? "high" : "medium";
    if (this.ready) this.player?.setPlaybackRate(rate, quality);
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
    this.beginIfReady();
  }

  private beginIfReady(): void {
    // A browser takes calls before it has loaded, and may load nothing until it is told to play.
    if (Platform.OS !== "web" && !this.player?.isLoaded) return;
    this.ready = true;
    this.setRate(this.rate);
    if (this.target) this.seek(this.target.seconds);
    else if (this.wantsPlay) this.play();
  }

  private land(seconds: number): void {
    this.target = undefined;
    if (!this.wantsPlay) return;
    if (seconds < (this.player?.duration || Infinity)) return this.play();
    // The player may have reported this end while the seek was under way, and will not again.
    this.pause();
    this.emit("ended");
  }

  private follow({ error, didJustFinish, playing, isBuffering, playbackRate }: AudioStatus): void {
    if (error) return this.emit("failed");
    if (!this.ready) return this.beginIfReady();
    if (this.target) return;
    if (didJustFinish) return this.emit("ended");
    // A status can be out of date when it arrives, so the player must agree with it.
    if (playing && this.player?.playing) {
      // iOS comes back from an interruption or the background at normal speed.
      if (Math.abs(playbackRate - this.rate) > RATE_TOLERANCE) this.setRate(this.rate);
      this.emit("playing");
    } else if (!playing && !isBuffering && this.lastEvent === "playing" && this.player?.paused) {
      this.emit("paused");
    }
  }

  /** Repeats are dropped: the web player reports the end of a clip twice. */
  private emit(event: SoundEvent): void {
    if (this.released || event === this.lastEvent) return;
    this.lastEvent = event;
    this.wantsPlay = event === "playing";
    this.onEvent(event);
  }
}
