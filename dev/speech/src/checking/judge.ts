import { round, sum } from "es-toolkit";

import { peakOf } from "../audio/signal";
import type { Take } from "../takes/take";
import { hear } from "./hear";
import { isRecognised, wordErrors, wordsOf } from "./spelling";
import { oddsOf } from "./whisper";

export interface Verdict {
  passed: boolean;
  /** Wrong words in running speech; 0 or 1 for a headword or verb form. */
  errors: number;
  /** Kept only where it differs from the text. */
  heard?: string;
  /** Log odds of the right stress against the rival's. */
  stressOdds?: number;
  defect?: string;
}

const TOLERATED_WORD_ERROR = 0.05;
const FULL_SCALE = 0.999;

async function verdictOn(take: Take, heard: string[]): Promise<Verdict> {
  const { clip, utterances } = take;
  const isClipped = utterances.some(({ samples }) => peakOf(samples) >= FULL_SCALE);
  const defect = isClipped ? "clipped" : take.defect;
  if (clip.kind === "listening" || clip.kind === "dialogues") {
    const counts = utterances.map(({ text }, index) => wordErrors(text, heard[index]));
    const errors = sum(counts);
    const passed = !defect && errors / wordsOf(clip.text).length <= TOLERATED_WORD_ERROR;
    const misheard = heard.filter((_, index) => counts[index] > 0).join(" ");
    return { passed, errors, heard: errors ? misheard : undefined, defect };
  }
  const errors = isRecognised(clip.text, heard[0]) ? 0 : 1;
  const stressOdds = clip.rival
    ? round(await oddsOf(utterances[0].samples, clip.text, clip.rival), 2)
    : undefined;
  const passed = !defect && errors === 0 && (stressOdds === undefined || stressOdds > 0);
  return { passed, errors, heard: errors ? heard[0] : undefined, stressOdds, defect };
}

export async function judge(takes: Take[]): Promise<Verdict[]> {
  const remaining = await hear(takes.flatMap((take) => take.utterances));
  const verdicts = [];
  for (const take of takes) {
    verdicts.push(await verdictOn(take, remaining.splice(0, take.utterances.length)));
  }
  return verdicts;
}

/** On a tie the earlier take stays, since it has the usual voice. */
export function isBetter(retake: Verdict, kept: Verdict): boolean {
  if (retake.defect) return false;
  return retake.passed || kept.defect !== undefined || retake.errors < kept.errors;
}
