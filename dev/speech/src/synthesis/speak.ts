import { trim } from "../audio/signal";
import { pack } from "../pack";
import { cutFromCarrier, planLifted, SILENT_FRAMES } from "./carrier";
import { markStress, raiseEnding } from "./intonation";
import { plan, render, SAMPLES_PER_FRAME, type Frame } from "./kokoro";
import { phonemesOf } from "./phonemes";
import type { Voice } from "./voices";

/** How a short text is made; docs/recordings.md compares the four. */
export type Method = "bare" | "cut" | "lifted" | "stressed";

export interface Recipe {
  voice: Voice;
  speed: number;
  method: Method;
}

const SHORT_TEXT_PHONEMES = 24;
const FRAMES_PER_RENDERING = 480;
const FEWEST_FRAMES_PER_RENDERING = 100;
const SILENT_ENERGY = -7;
const FILLER_SENTENCE = "Los chicos esperan su tren.";

/** A question with one of these words asks for a fact or a choice, and ends in a fall. */
const OPEN_QUESTION = /[¿ ](qué|quién(es)?|cuál(es)?|cómo|cuándo|cuánt[oa]s?|a?dónde|o)[ ,?]/i;

function asksYesOrNo(text: string): boolean {
  return text.endsWith("?") && !OPEN_QUESTION.test(text.slice(text.lastIndexOf("¿")));
}

export async function planText(text: string, { voice, speed, method }: Recipe): Promise<Frame[]> {
  // espeak-ng's secondary stresses would compete with the one that the learner must hear.
  const phonemes = method === "stressed" ? phonemesOf(text).replaceAll("ˌ", "") : phonemesOf(text);
  const isShort = phonemes.length <= SHORT_TEXT_PHONEMES;
  const frames = await (isShort ? planLifted : plan)(phonemes, voice, speed);
  if (asksYesOrNo(text)) return raiseEnding(frames, phonemes);
  return isShort && method === "stressed" ? markStress(frames, phonemes) : frames;
}

/** Silence costs as much to render as speech. */
function withoutSpareSilence(frames: Frame[]): Frame[] {
  const isSound = frames.map((frame) => Math.max(...frame.energy) > SILENT_ENERGY);
  const start = Math.max(0, isSound.indexOf(true) - SILENT_FRAMES);
  return frames.slice(start, isSound.lastIndexOf(true) + 1 + SILENT_FRAMES);
}

/** The renderer normalises over its whole input, so a word rendered alone comes out distorted. */
async function renderTogether(plans: Frame[][], voice: Voice): Promise<Float32Array[]> {
  const frames = plans.flat();
  if (frames.length < FEWEST_FRAMES_PER_RENDERING) {
    frames.push(...(await plan(phonemesOf(FILLER_SENTENCE), voice, 1)));
  }
  const samples = await render(frames, voice);
  let end = 0;
  return plans.map(({ length }) => {
    const start = end;
    end += length * SAMPLES_PER_FRAME;
    return samples.slice(start, end);
  });
}

/** Says each word or sentence, with no silence around it. */
export async function speak(texts: string[], recipe: Recipe): Promise<Float32Array[]> {
  const { voice, speed, method } = recipe;
  const sounds: Float32Array[] = [];
  const plans: Frame[][] = [];
  for (const text of texts) {
    const phonemes = phonemesOf(text);
    if (method === "bare") sounds.push(await render(await plan(phonemes, voice, speed), voice));
    else if (method === "cut") sounds.push(await cutFromCarrier(phonemes, voice, speed));
    else plans.push(withoutSpareSilence(await planText(text, recipe)));
  }
  for (const batch of pack(plans, (frames) => frames.length, FRAMES_PER_RENDERING)) {
    sounds.push(...(await renderTogether(batch, voice)));
  }
  return sounds.map(trim);
}
