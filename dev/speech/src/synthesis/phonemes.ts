import { execFileSync } from "node:child_process";

import { memoize } from "es-toolkit";

import { respell } from "./respellings";

/** Kokoro was trained with one symbol for each of these tied pairs. */
const TIED_SOUNDS: Record<string, string> = {
  "a^ɪ": "I",
  "a^ʊ": "W",
  "e^ɪ": "A",
  "o^ʊ": "O",
  "ə^ʊ": "Q",
  "ɔ^ɪ": "Y",
  "t^ʃ": "ʧ",
  "t^s": "ʦ",
  "d^ʒ": "ʤ",
  "d^z": "ʣ",
  "s^s": "S",
};

export const STRESS_MARK = "ˈ";
/** espeak-ng stresses any last word, even the de of "a pesar de". */
const WEAK_ENDING = / (a|con|de|en|por|que|si)$/;

function weakenLastWord(phonemes: string): string {
  const weakened = phonemes.replace(/ˈ(?=\S*$)/, "");
  // Both words of "para que" are weak, so the first vowel takes the stress.
  return weakened.includes(STRESS_MARK) ? weakened : weakened.replace(/ˌ?(?=[aeiou])/, STRESS_MARK);
}

function clausePhonemes(clause: string): string {
  const options = { input: clause, encoding: "utf8" } as const;
  return execFileSync("espeak-ng", ["-q", "--ipa", "--tie=^", "-v", "es"], options)
    .replace(/.\^./g, (pair) => TIED_SOUNDS[pair] ?? pair)
    .replace(/[-^]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** espeak-ng drops punctuation, so it is given only the stretches between the marks. */
export const phonemesOf = memoize((text: string): string => {
  const phonemes = respell(text)
    .replace(/[¿¡«»"()]/g, "")
    // The Spanish voices read an ellipsis as an s.
    .replace(/(…|\.{3})(?=$|[,?!])/g, "")
    .replace(/…|\.{3}/g, ",")
    .replace(/\p{L}[^,.;:?!]*/gu, clausePhonemes);
  if (WEAK_ENDING.test(text)) return `${weakenLastWord(phonemes)}.`;
  return /[.?!]$/.test(phonemes) ? phonemes : `${phonemes}.`;
});
