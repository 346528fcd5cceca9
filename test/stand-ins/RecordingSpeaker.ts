import type { Sound, SoundEvent, Speaker } from "@/device/audio";

/** Records its calls. Its position moves with the clock, at its rate, while it plays. */
export class RecordedSound implements Sound {
  calls: string[] = [];
  rate = 1;
  playing = false;
  released = false;
  private seconds = 0;
  private since = 0;

  constructor(
    readonly clip: string,
    private readonly onEvent: (event: SoundEvent) => void
  ) {}

  play() {
    this.note("play");
    this.playing = true;
  }

  pause() {
    this.note("pause");
    this.playing = false;
  }

  seek(seconds: number) {
    this.note(`seek ${seconds}`);
    this.seconds = seconds;
  }

  setRate(rate: number) {
    this.note(`rate ${rate}`);
    this.rate = rate;
  }

  position() {
    return this.seconds + (this.playing ? (this.rate * (Date.now() - this.since)) / 1000 : 0);
  }

  release() {
    this.note("release");
    this.playing = false;
    this.released = true;
  }

  /** What the device would report: the end of the clip, an interruption or a failure. */
  emit(event: SoundEvent) {
    if (this.released) return;
    this.note(event);
    this.playing = event === "playing";
    this.onEvent(event);
  }

  private note(call: string) {
    this.calls.push(call);
    this.seconds = this.position();
    this.since = Date.now();
  }
}

export class RecordingSpeaker implements Speaker {
  sounds: RecordedSound[] = [];
  fails = (_clip: string) => false;
  isMuted?: () => Promise<boolean>;

  load(clip: string, onEvent: (event: SoundEvent) => void) {
    const sound = new RecordedSound(clip, onEvent);
    this.sounds.push(sound);
    if (this.fails(clip)) void Promise.resolve().then(() => sound.emit("failed"));
    return sound;
  }

  get latest() {
    return this.sounds[this.sounds.length - 1];
  }

  /** The clips that can be heard at this moment. */
  get audible() {
    return this.sounds.filter((sound) => sound.playing).map((sound) => sound.clip);
  }

  get unreleased() {
    return this.sounds.filter((sound) => !sound.released);
  }
}
