// Compares what was heard with what was meant, ignoring differences that cannot be heard.
import { distance } from "fastest-levenshtein";

import { readingsOf } from "./numerals";

const FOLDS: [RegExp, string][] = [
  [/\u0301/g, ""],
  [/^(veinti)?uno$/, "$1un"],
  [/cientas$/, "cientos"],
  [/v/g, "b"],
  [/(?<!c)h/g, ""],
  [/ll|y/g, "i"],
  [/z|c(?=[ei])/g, "s"],
  [/g(?=[ei])/g, "j"],
  [/qu|k/g, "c"],
];

export const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];

function fold(word: string): string {
  return FOLDS.reduce((folded, [from, to]) => folded.replace(from, to), word.normalize("NFD"));
}

const soundsOf = (text: string): string => wordsOf(text).map(fold).join("");

function spellOut(heard: string, expected: string): string {
  return heard
    .replace(/%/g, " por ciento")
    .replace(/€/g, " euros")
    .replace(/\d+(?:[.,:-]\d+)*/g, (numeral) => {
      const readings = readingsOf(numeral);
      const said = readings.find((reading) => soundsOf(expected).includes(soundsOf(reading)));
      return ` ${said ?? readings[0]} `;
    });
}

export function letterErrors(expected: string, heard: string): number {
  return distance(soundsOf(expected), soundsOf(spellOut(heard, expected)));
}

export function wordErrors(expected: string, heard: string): number {
  // Spaces alone are not heard: a ver, haber.
  if (letterErrors(expected, heard) === 0) return 0;
  const texts = [expected, spellOut(heard, expected)].map((text) => wordsOf(text).map(fold));
  // One character for each distinct word turns the string distance into a word distance.
  const vocabulary = texts.flat();
  const [meant, said] = texts.map((words) =>
    String.fromCharCode(...words.map((word) => vocabulary.indexOf(word)))
  );
  return distance(meant, said);
}

/** The stressed syllable of the text's last word, counted from its end. */
function finalStress(text: string): number {
  // Whisper may write a final y as i, which would move the stress of jersey.
  const word = (wordsOf(text).at(-1) ?? "").replace(/(?<=[aeo])i$/, "y");
  const nuclei = word.match(/(?<=[qg])uí|[íú]|[iuü]*[aeoáéó][iu]*|[iuü]+/g)?.toReversed() ?? [];
  const accented = nuclei.findIndex((nucleus) => /[áéíóú]/.test(nucleus));
  if (accented >= 0) return accented;
  return nuclei.length > 1 && /[aeiouns]$/.test(word) ? 1 : 0;
}

/** For a headword or verb form: the same sounds, with the stress in the same place. */
export function isRecognised(expected: string, heard: string): boolean {
  return (
    letterErrors(expected, heard) === 0 &&
    finalStress(expected) === finalStress(spellOut(heard, expected))
  );
}
