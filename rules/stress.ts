// A syllable starts at its vowels, or at the consonant or inseparable pair just before them.
// Unaccented i and u join a neighbouring vowel; any other two vowels part.
const SYLLABLE_START =
  /(?:ch|ll|rr|[bcfgp][lr]|[dt]r|[^aeiouáéíóúü])?(?:[iuü]*[aeoáéíóú][iu]?|[iuü]+)/g;

export const ACCENTED_VOWEL = /[áéíóú]/;

/** Why a word is written with, or without, an accent. */
export type AccentRule =
  | "oneSyllable"
  | "brokenDiphthong"
  | "thirdFromLast"
  | "finalVowel"
  | "finalN"
  | "finalS"
  | "finalY"
  | "noneNeeded";

export type Stress = { syllables: string[]; stressed: number; rule: AccentRule };

function syllablesOf(word: string): string[] {
  const starts = [...word.matchAll(SYLLABLE_START)].map((match) => match.index);
  return starts.map((start, index) => word.slice(start, starts[index + 1]));
}

function ruleOf(word: string, syllableCount: number, stressed: number): AccentRule {
  const fromLast = syllableCount - stressed;
  if (syllableCount === 1) return "oneSyllable";
  if (/í[aeo]|[aeo]í/.test(word)) return "brokenDiphthong";
  if (fromLast > 2) return "thirdFromLast";
  if (fromLast === 2) return "noneNeeded";
  if (word.endsWith("y")) return "finalY";
  if (word.endsWith("n")) return "finalN";
  return word.endsWith("s") ? "finalS" : "finalVowel";
}

/** How a conjugated form is stressed. Such forms end in a vowel, n, s or y. */
export function stressOf(form: string): Stress {
  const syllables = syllablesOf(form);
  const written = syllables.findIndex((syllable) => ACCENTED_VOWEL.test(syllable));
  const natural = Math.max(0, syllables.length - (/[aeiouns]$/.test(form) ? 2 : 1));
  const stressed = written === -1 ? natural : written;
  return { syllables, stressed, rule: ruleOf(form, syllables.length, stressed) };
}
