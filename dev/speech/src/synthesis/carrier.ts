// Kokoro plans a short text badly: pitch and energy leak into the silence and become stray sounds.
// At the end of a carrier phrase the same text is planned cleanly.
import { minBy, range } from "es-toolkit";

import { rootMeanSquare, samplesIn } from "../audio/signal";
import { plan, render, SAMPLES_PER_FRAME, type Frame } from "./kokoro";
import type { Voice } from "./voices";

/** "Ahora repite: ". It ends in a vowel, since "La palabra es: " swallows a following s. */
const CARRIER = "aˈoɾa repˈite: ";
/** A sound begins about this many frames before the frames of its own symbol. */
const ONSET_FRAMES = 2;
export const SILENT_FRAMES = 3;

/** Plans the text in the carrier, then puts silence in the carrier's place. */
export async function planLifted(phonemes: string, voice: Voice, speed: number): Promise<Frame[]> {
  const carried = await plan(CARRIER + phonemes, voice, speed);
  const start = carried.findIndex((frame) => frame.position === CARRIER.length) - ONSET_FRAMES;
  // The features come from the bare text, so that the carrier's last sound leaves no trace.
  const bare = await plan(phonemes, voice, speed);
  const featuresAt = new Map(bare.map((frame) => [frame.position, frame.features]));
  return [...carried.slice(0, SILENT_FRAMES), ...carried.slice(start)].map((frame) => {
    const position = Math.max(-1, frame.position - CARRIER.length);
    return { ...frame, position, features: featuresAt.get(position) ?? frame.features };
  });
}

/** Renders the carrier too, and cuts it off at the quietest point near the boundary. */
export async function cutFromCarrier(
  phonemes: string,
  voice: Voice,
  speed: number
): Promise<Float32Array> {
  const frames = await plan(CARRIER + phonemes, voice, speed);
  const samples = await render(frames, voice);
  const boundary = frames.findIndex((frame) => frame.position === CARRIER.length);
  const step = samplesIn(0.01);
  const [from, to] = [boundary - 2 * ONSET_FRAMES, boundary - 1];
  const cut = minBy(range(from * SAMPLES_PER_FRAME, to * SAMPLES_PER_FRAME, step), (offset) =>
    rootMeanSquare(samples.subarray(offset, offset + step))
  );
  return samples.slice(cut);
}
