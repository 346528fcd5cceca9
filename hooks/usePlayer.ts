import { clamp } from "es-toolkit/math/clamp";
import { useEffect, useEffectEvent, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { clipOf } from "@/course/clips";
import { sentenceAt } from "@/rules/listening";
import type { ListeningExercise } from "@/types/content";

import { useProgress } from "./useProgress";
import { useSound } from "./useSound";

// A player reports its position only a few times a second, too rarely to stop between sentences.
const POLL_MILLISECONDS = 50;
const SENTENCE_MARGIN_SECONDS = 0.08;

/** One sentence played on its own. */
export type Excerpt = { sentence: number; loop: boolean };

export type Player = {
  playing: boolean;
  failed: boolean;
  /** Seconds into the clip. It moves the waveform without redrawing the screen. */
  playhead: SharedValue<number>;
  second: number;
  sentence: number;
  excerpt?: Excerpt;
  speed: number;
  setSpeed: (speed: number) => void;
  toggle: () => void;
  seek: (seconds: number) => void;
  skip: (seconds: number) => void;
  replay: () => void;
  playExcerpt: (excerpt: Excerpt) => void;
  rewind: () => void;
};

/** Plays one announcement. `onHeard` gets each stretch of it that really came out of the speaker. */
export function usePlayer(
  exercise: ListeningExercise,
  onHeard: (seconds: number, speed: number) => void
): Player {
  const { duration, sentences } = exercise;
  const sound = useSound();
  const playhead = useSharedValue(0);
  const [second, setSecond] = useState(0);
  const [sentence, setSentence] = useState(-1);
  const [excerpt, setExcerpt] = useState<Excerpt>();
  const [speed, setSpeed] = useState(useProgress("settings").defaultSpeed);
  const failed = sound.playback?.state === "failed";

  function show(seconds: number): void {
    playhead.set(seconds);
    setSecond(Math.floor(seconds));
    setSentence(sentenceAt(sentences, seconds));
  }

  function rewind(): void {
    sound.stop();
    setExcerpt(undefined);
    show(0);
  }

  function playFrom(seconds: number, part?: Excerpt): void {
    setExcerpt(part);
    show(seconds);
    const loaded = sound.loaded();
    if (loaded && !failed) {
      loaded.seek(seconds);
      return sound.resume();
    }
    sound.play(clipOf.exercise(exercise), {
      from: seconds,
      rate: speed,
      reportsFailure: true,
      onEnd: rewind,
    });
  }

  function playExcerpt(part: Excerpt): void {
    playFrom(Math.max(0, sentences[part.sentence].start - SENTENCE_MARGIN_SECONDS), part);
  }

  function seek(seconds: number): void {
    const target = clamp(seconds, 0, duration);
    setExcerpt(undefined);
    show(target);
    sound.loaded()?.seek(target);
  }

  function toggle(): void {
    setExcerpt(undefined);
    if (sound.playing) return sound.pause();
    if (playhead.get() >= duration) return playFrom(0);
    return sound.playback?.state === "paused" ? sound.resume() : playFrom(playhead.get());
  }

  const poll = useEffectEvent(() => {
    const position = sound.loaded()?.position();
    if (position === undefined || position <= playhead.get()) return;
    onHeard(position - playhead.get(), speed);
    show(position);
    if (!excerpt || position < sentences[excerpt.sentence].end) return;
    if (excerpt.loop) playExcerpt(excerpt);
    else toggle();
  });

  useEffect(() => {
    if (!sound.playing) return undefined;
    const timer = setInterval(() => poll(), POLL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [sound.playing]);

  return {
    playing: sound.playing,
    failed,
    playhead,
    second,
    sentence: excerpt?.sentence ?? sentence,
    excerpt,
    speed,
    setSpeed: (next) => {
      setSpeed(next);
      sound.loaded()?.setRate(next);
    },
    toggle,
    seek,
    skip: (seconds) => seek(playhead.get() + seconds),
    replay: () => playFrom(0),
    playExcerpt,
    rewind,
  };
}
