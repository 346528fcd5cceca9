import { clamp, round, sumBy } from "es-toolkit";

import { SCENE_SOUNDS } from "../audio/scenes";
import {
  concatenate,
  envelopeOf,
  level,
  SAMPLE_RATE,
  samplesIn,
  secondsOf,
  silence,
} from "../audio/signal";
import { applyEffects, decodeMp3, encodeMp3, MP3_DELAY_SECONDS } from "../audio/sox";
import type { Announcement, Band } from "../catalogue";
import { findDefect } from "../checking/defects";
import { wordsOf } from "../checking/spelling";
import { SAMPLES_PER_FRAME, type Frame } from "../synthesis/kokoro";
import { planText, speak, type Recipe } from "../synthesis/speak";
import type { Take, Timing } from "./take";

/** Words a minute run from the first word to the last, pauses included. */
const PACES: Record<Band, { wordsPerMinute: number; pause: number }> = {
  short: { wordsPerMinute: 135, pause: 0.9 },
  everyday: { wordsPerMinute: 150, pause: 0.7 },
  full: { wordsPerMinute: 165, pause: 0.55 },
};
const SLOWEST_SPEED = 0.75;
const FASTEST_SPEED = 1.15;
const SPEED_ADJUSTMENTS = 3;
const PEAK_COUNT = 96;
/** A sentence's times reach this far into the silence, so that a late seek cuts no sound. */
const MARGIN_SECONDS = 0.06;

const targetSeconds = ({ text, band }: Announcement): number =>
  (60 * wordsOf(text).length) / PACES[band].wordsPerMinute;

function spokenSeconds(frames: Frame[]): number {
  const isSound = frames.map((frame) => frame.energy[0] > 0);
  return (
    ((isSound.lastIndexOf(true) + 1 - isSound.indexOf(true)) * SAMPLES_PER_FRAME) / SAMPLE_RATE
  );
}

/** Lengths are rounded to whole frames and so do not scale evenly: the speed is found in steps. */
async function fitSpeed(clip: Announcement, recipe: Recipe): Promise<Recipe> {
  const wanted = targetSeconds(clip) - PACES[clip.band].pause * (clip.sentences.length - 1);
  let { speed } = recipe;
  for (let step = 0; step < SPEED_ADJUSTMENTS; step++) {
    let seconds = 0;
    for (const sentence of clip.sentences) {
      seconds += spokenSeconds(await planText(sentence, { ...recipe, speed }));
    }
    speed = round(clamp(speed * (seconds / wanted) ** 0.7, SLOWEST_SPEED, FASTEST_SPEED), 3);
  }
  return { ...recipe, speed };
}

function peaksOf(samples: Float32Array): number[] {
  const envelope = envelopeOf(samples, Math.ceil(samples.length / PEAK_COUNT));
  return envelope.map((value) => Math.round((100 * value) / Math.max(...envelope)));
}

export async function takeAnnouncement(clip: Announcement, unfitted: Recipe): Promise<Take> {
  const recipe = await fitSpeed(clip, unfitted);
  const sounds = await speak(clip.sentences, recipe);
  const spare = targetSeconds(clip) - sumBy(sounds, secondsOf);
  const pause = silence(clamp(spare / (sounds.length - 1), 0.4, 1.4));

  const { opening, effects } = SCENE_SOUNDS[clip.scene];
  const parts = [silence(0.1), opening()];
  const sentences: Timing["sentences"] = [];
  for (const sound of sounds) {
    const start = sumBy(parts, secondsOf) + MP3_DELAY_SECONDS;
    const end = start + secondsOf(sound);
    sentences.push({
      start: round(start - MARGIN_SECONDS, 2),
      end: round(end + MARGIN_SECONDS, 2),
    });
    parts.push(level(sound), pause);
  }

  const mp3 = encodeMp3(level(applyEffects(concatenate(parts), effects)));
  const decoded = decodeMp3(mp3);
  // Cutting at the published times makes recognition a check of those times too.
  const utterances = sentences.map(({ start, end }, index) => ({
    text: clip.sentences[index],
    samples: decoded.subarray(samplesIn(start), samplesIn(end)),
  }));
  const timing = { duration: round(secondsOf(decoded), 2), sentences, peaks: peaksOf(decoded) };
  return { clip, recipe, mp3, utterances, timing, defect: findDefect(clip.sentences, sounds) };
}
