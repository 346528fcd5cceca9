// Prints a table row for each trial, given as words|pairs|sentences:voice:method:speed.
import { chunk, mean, sum, sumBy } from "es-toolkit";
import * as schema from "valibot";

import { level, pad } from "../audio/signal";
import { decodeMp3, encodeMp3 } from "../audio/sox";
import { hear, type Utterance } from "../checking/hear";
import { isRecognised, wordErrors, wordsOf } from "../checking/spelling";
import { oddsOf, stopWhisper } from "../checking/whisper";
import { speak } from "../synthesis/speak";
import { VOICES } from "../synthesis/voices";
import { SENTENCES, STRESS_PAIRS, WORDS } from "./comparisonTexts";

async function gradeWords(utterances: Utterance[]): Promise<string> {
  const heard = await hear(utterances);
  const misses = WORDS.flatMap((word, index) =>
    isRecognised(word, heard[index]) ? [] : [`${word}→${heard[index]}`]
  );
  return `${WORDS.length - misses.length} of ${WORDS.length} | ${misses.join(" ")}`;
}

async function gradePairs(utterances: Utterance[]): Promise<string> {
  const rivals = STRESS_PAIRS.flatMap((pair) => pair.toReversed());
  const odds: number[] = [];
  for (const [index, { text, samples }] of utterances.entries()) {
    odds.push(await oddsOf(samples, text, rivals[index]));
  }
  const misses = STRESS_PAIRS.flat().filter((_, index) => odds[index] <= 0);
  // Adding a pair's two odds cancels Whisper's liking for the commoner spelling.
  const ordered = chunk(odds, 2).filter((pair) => sum(pair) > 0);
  return [
    `${odds.length - misses.length} of ${odds.length} clips`,
    `${ordered.length} of ${STRESS_PAIRS.length} pairs in order`,
    `mean log odds ${mean(odds).toFixed(2)}`,
    misses.join(" "),
  ].join(" | ");
}

async function gradeSentences(utterances: Utterance[]): Promise<string> {
  const heard = await hear(utterances);
  const errors = SENTENCES.map((sentence, index) => wordErrors(sentence, heard[index]));
  const words = sumBy(SENTENCES, (sentence) => wordsOf(sentence).length);
  const misses = heard.filter((_, index) => errors[index] > 0);
  return `${sum(errors)} errors in ${words} words | ${misses.join(" ")}`;
}

const TESTS = {
  words: { texts: WORDS, grade: gradeWords },
  pairs: { texts: STRESS_PAIRS.flat(), grade: gradePairs },
  sentences: { texts: SENTENCES, grade: gradeSentences },
};

const Trial = schema.tuple([
  schema.picklist(["words", "pairs", "sentences"]),
  schema.picklist(VOICES),
  schema.picklist(["bare", "cut", "lifted", "stressed"]),
  schema.pipe(schema.string(), schema.toNumber()),
]);

for (const trial of process.argv.slice(2)) {
  const [test, voice, method, speed] = schema.parse(Trial, trial.split(":"));
  const { texts, grade } = TESTS[test];
  const before = process.cpuUsage();
  const sounds = await speak(texts, { voice, method, speed });
  const cost = process.cpuUsage(before).user / 1e6 / texts.length;
  const utterances = texts.map((text, index) => ({
    text,
    samples: decodeMp3(encodeMp3(pad(level(sounds[index])))),
  }));
  console.log(`| ${trial} | ${cost.toFixed(2)} CPU s each | ${await grade(utterances)} |`);
}
stopWhisper();
