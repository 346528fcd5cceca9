import { ENVELOPE_SECONDS, peakOf, secondsOf, stepsWithin } from "../audio/signal";
import { phonemesOf } from "../synthesis/phonemes";

const LONGEST_GAP_IN_WORD = 0.3;
const SECONDS_PER_PHONEME = { fewest: 0.04, most: 0.14 };
/** The last syllable of anything is drawn out, which weighs heavily in a short word. */
const FINAL_LENGTHENING = 0.3;

function longestGap(samples: Float32Array): number {
  let longest = 0;
  let current = 0;
  for (const isAudible of stepsWithin(samples, 40)) {
    current = isAudible ? 0 : current + 1;
    longest = Math.max(longest, current);
  }
  return longest * ENVELOPE_SECONDS;
}

function defectOf(text: string, samples: Float32Array): string | undefined {
  const peak = peakOf(samples);
  const seconds = secondsOf(samples);
  const phonemes = phonemesOf(text).replace(/[ˈˌː\s\p{P}]/gu, "").length;
  if (Number.isNaN(peak)) return "not a number";
  if (peak < 0.02) return "silent";
  if (!text.includes(" ") && longestGap(samples) > LONGEST_GAP_IN_WORD) return "gap";
  if (seconds < phonemes * SECONDS_PER_PHONEME.fewest) return "too short";
  if (seconds > phonemes * SECONDS_PER_PHONEME.most + FINAL_LENGTHENING) return "too long";
  return undefined;
}

/** The first fault in the model's output that a recogniser might hear past. */
export function findDefect(texts: string[], sounds: Float32Array[]): string | undefined {
  return texts.map((text, index) => defectOf(text, sounds[index])).find(Boolean);
}
