import { clamp, median } from "es-toolkit";

import type { Frame } from "./kokoro";
import { STRESS_MARK } from "./phonemes";

/** Points of [frame, value], joined by straight lines. */
type Contour = [number, number][];

const LOWEST_VOICED_PITCH = 60;

function valueAt(contour: Contour, time: number): number {
  const next = contour.findIndex(([frame]) => frame > time);
  if (next === 0) return contour[0][1];
  if (next === -1) return contour[contour.length - 1][1];
  const [[startFrame, start], [endFrame, end]] = contour.slice(next - 1);
  return start + ((end - start) * (time - startFrame)) / (endFrame - startFrame);
}

const isVoiced = (pitch: number): boolean => pitch > LOWEST_VOICED_PITCH;

/**
 * Kokoro gives hablo and habló nearly the same falling tune. This gives a word the shape it has
 * when said alone: its stressed vowel longer, louder and highest, then a fall.
 */
export function markStress(planned: Frame[], phonemes: string): Frame[] {
  // Sounds run ahead of their symbols, so the vowel is heard in the frames of its stress mark.
  const mark = phonemes.lastIndexOf(STRESS_MARK);
  const start = planned.findIndex((frame) => frame.position === mark);
  // The extra frame is the vowel's own: a longer stress mark turns i into ai.
  const vowel = planned.findIndex((frame) => frame.position === mark + 1);
  const frames = planned.toSpliced(vowel, 0, planned[vowel]);
  const end = vowel + 1;
  const base = median(frames.flatMap((frame) => frame.pitch).filter(isVoiced));
  const tune: Contour = [
    [start - 3, 1.08],
    [start + 1, 1.45],
    [end - 0.5, 1.45],
    [end + 4, 1.02],
    [end + 10, 0.92],
  ];
  const loudness: Contour = [
    [start - 3, -1],
    [start, 0.5],
    [end, 0.5],
    [end + 4, -0.4],
  ];
  return frames.map((frame, index) => ({
    ...frame,
    pitch: frame.pitch.map((pitch, half) => {
      const voicing = clamp(pitch / (0.75 * base), 0, 1);
      return voicing * base * valueAt(tune, index + half / 2);
    }),
    energy: frame.energy.map((energy, half) => energy + valueAt(loudness, index + half / 2)),
  }));
}

/** Kokoro says a question like a statement, and in Spanish only the final rise tells them apart. */
export function raiseEnding(frames: Frame[], phonemes: string): Frame[] {
  const mark = phonemes.lastIndexOf(STRESS_MARK);
  const stressed = frames.findIndex((frame) => frame.position === mark);
  const lastVoiced = frames.findLastIndex((frame) => frame.pitch.every(isVoiced));
  const end = Math.max(lastVoiced, stressed + 2);
  const rise: Contour = [
    [Math.max(stressed, end - 8), 1],
    [end, 1.85],
  ];
  return frames.map((frame, index) => ({
    ...frame,
    pitch: frame.pitch.map((pitch, half) => pitch * valueAt(rise, index + half / 2)),
  }));
}
