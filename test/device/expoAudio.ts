import { Platform } from "react-native";

// Stands in for expo-audio 57, following its Swift, Kotlin and web source by Platform.OS.

export const CLIP_SECONDS = 10;
export const BAD_FILE = -1;

const LOAD_MILLISECONDS = 30;
const SEEK_MILLISECONDS = 20;
const TICK_MILLISECONDS = 100;

export const system = { players: [] as Player[], inCall: false };

class Player {
  isLoaded = false;
  duration = 0;
  currentTime = 0;
  /** The speed that is heard. */
  playbackRate = 1;
  keepsPitch = true;
  /** Every tick that came out of the speaker. */
  heard: { from: number; rate: number }[] = [];
  listeners = new Set<(status: object) => void>();
  removed = false;
  released = false;
  private started = false;
  private seeking?: ReturnType<typeof setTimeout>;
  private chosenRate = 1;
  private readonly clock = setInterval(() => this.tick(), TICK_MILLISECONDS);

  constructor(
    readonly source: number,
    readonly options: object
  ) {
    // A browser is free to fetch nothing until it is told to play.
    if (Platform.OS !== "web") this.load();
  }

  get audible() {
    return this.started && this.isLoaded && !this.seeking && this.currentTime < CLIP_SECONDS;
  }

  get playing() {
    return Platform.OS === "android" ? this.audible : this.started;
  }

  get paused() {
    return !this.playing;
  }

  addListener(_name: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.checkAlive();
    if (Platform.OS === "ios" && system.inCall) throw new Error("Session activation failed");
    if (Platform.OS === "web" && !this.isLoaded) this.load();
    this.playbackRate = this.chosenRate;
    this.setStarted(true);
  }

  pause() {
    this.checkAlive();
    this.setStarted(false);
  }

  /** What the module does when an interruption ends or the app returns to the foreground. */
  resumeBySystem() {
    if (Platform.OS === "ios") this.playbackRate = 1;
    this.setStarted(true);
  }

  setPlaybackRate(rate: number, quality?: string) {
    this.checkAlive();
    this.chosenRate = rate;
    if (Platform.OS !== "ios" || this.playing) this.playbackRate = rate;
    if (Platform.OS === "ios") this.keepsPitch = quality !== "low";
    if (Platform.OS === "web") this.keepsPitch = quality === "high";
  }

  /** Only iOS waits for the seek to land, and only there is it loose by default. */
  async seekTo(seconds: number, before?: number, after?: number) {
    this.checkAlive();
    const loose = Platform.OS === "ios" && (before !== 0 || after !== 0);
    const position = Math.min(loose ? Math.floor(seconds) : seconds, CLIP_SECONDS);
    clearTimeout(this.seeking);
    this.seeking = setTimeout(() => {
      this.seeking = undefined;
      this.moveTo(position);
    }, SEEK_MILLISECONDS);
    if (Platform.OS === "ios") {
      await new Promise((landed) => setTimeout(landed, SEEK_MILLISECONDS + 2));
    } else {
      this.currentTime = position;
      this.report();
    }
  }

  remove() {
    this.checkAlive();
    this.removed = true;
  }

  release() {
    this.released = true;
    clearInterval(this.clock);
  }

  private checkAlive() {
    if (this.released) throw new Error("Cannot use shared object that was already released");
  }

  private load() {
    setTimeout(() => {
      if (this.source === BAD_FILE) {
        this.started = false;
        return this.report({ error: "Source error" });
      }
      this.isLoaded = true;
      this.duration = CLIP_SECONDS;
      this.report();
    }, LOAD_MILLISECONDS);
  }

  private setStarted(started: boolean) {
    if (started === this.started) return;
    this.started = started;
    this.report();
  }

  private tick() {
    if (!this.audible) return;
    this.heard.push({ from: this.currentTime, rate: this.playbackRate });
    this.moveTo(this.currentTime + (this.playbackRate * TICK_MILLISECONDS) / 1000);
  }

  private moveTo(seconds: number) {
    this.currentTime = seconds;
    if (seconds < CLIP_SECONDS || !this.started) return this.report();
    this.started = false;
    this.report({ didJustFinish: true });
    if (Platform.OS === "web") this.report({ didJustFinish: true });
  }

  /** A status is made now and arrives a moment later, when it may no longer be true. */
  private report(extra = {}) {
    const status = {
      playing: this.started,
      isBuffering: Platform.OS === "android" && Boolean(this.seeking),
      playbackRate: Math.fround(this.playbackRate),
      didJustFinish: false,
      error: null,
      ...extra,
    };
    setTimeout(() => this.listeners.forEach((listener) => listener(status)), 1);
  }
}

export function createAudioPlayer(source: number, options = {}) {
  const player = new Player(source, options);
  system.players.push(player);
  return player;
}

export const setAudioModeAsync = jest.fn(async (_mode: object) => {});

/** The players that still hold anything: a decoder, a place in the module, a listener or the speaker. */
export function livePlayers() {
  return system.players.filter(
    (player) => !player.released || !player.removed || player.listeners.size > 0 || player.playing
  );
}
