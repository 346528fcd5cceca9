// Whisper spends as long on one word as on 30 seconds, so short sounds share a window.
import { minBy, range } from "es-toolkit";

import { concatenate, secondsOf, silence } from "../audio/signal";
import { pack } from "../pack";
import { letterErrors, wordsOf } from "./spelling";
import { transcribe } from "./whisper";

export interface Utterance {
  text: string;
  samples: Float32Array;
}

const WINDOW_SECONDS = 28;
const GAP_SECONDS = 0.5;

/** Divides a transcript among the texts, in order, where that leaves the fewest wrong letters. */
function divide(transcript: string, texts: string[]): string[] {
  const words = transcript.split(/\s+/);
  // best[n] is the best division of the first n words among the texts seen so far.
  let best = range(words.length + 1).map((count) => ({
    errors: count === 0 ? 0 : Infinity,
    shares: [] as string[],
  }));
  for (const text of texts) {
    const before = best;
    const longestShare = wordsOf(text).length + Math.ceil(words.length / texts.length) + 2;
    best = before.map((unchanged, end) => {
      const divisions = range(Math.max(0, end - longestShare), end + 1).map((start) => {
        const share = words.slice(start, end).join(" ");
        const { errors, shares } = before[start];
        return { errors: errors + letterErrors(text, share), shares: [...shares, share] };
      });
      return minBy(divisions, (division) => division.errors) ?? unchanged;
    });
  }
  return best[words.length].shares;
}

/** What Whisper hears in each utterance. It is never shown the texts. */
export async function hear(utterances: Utterance[]): Promise<string[]> {
  const heard: string[] = [];
  const lengthOf = ({ samples }: Utterance): number => secondsOf(samples) + GAP_SECONDS;
  for (const window of pack(utterances, lengthOf, WINDOW_SECONDS)) {
    const sound = concatenate(window.flatMap(({ samples }) => [samples, silence(GAP_SECONDS)]));
    const texts = window.map(({ text }) => text);
    heard.push(...divide(await transcribe(sound), texts));
  }
  return heard;
}
