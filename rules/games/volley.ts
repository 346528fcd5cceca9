import type { Vocabulary, Word } from "@/types/content";

import { explainsItself } from "../options";
import { makeWordQuestion, type WordQuestion } from "../questions";
import { seededRandom } from "../random";

/** A hit shows long enough to swallow a double tap; a miss, long enough to read the answer. */
const HIT_MILLISECONDS = 300;
const MISS_MILLISECONDS = 1000;

/** One question after another against the clock: the core of Speed Round and Shootout. */
export type Volley = {
  question: WordQuestion;
  asked: Word[];
  seed: number;
  /** Times are milliseconds of play. */
  askedAt: number;
  /** Present while the answer is on show. A time-out has no option. */
  reply?: { option?: number; correct: boolean; at: number };
  score: number;
  missed: Word[];
};

function draw(vocabulary: Vocabulary, seed: number, asked: Word[]): WordQuestion {
  const random = seededRandom(seed + asked.length);
  // Looking only this far back leaves words to ask however long a game lasts.
  const recent = asked.slice(-Math.floor(vocabulary.words.length / 2));
  let word: Word;
  do word = vocabulary.words[random(vocabulary.words.length)];
  while (recent.includes(word) || explainsItself(word));
  return makeWordQuestion(vocabulary, word, "match", random);
}

export function startVolley(vocabulary: Vocabulary, seed: number): Volley {
  return {
    question: draw(vocabulary, seed, []),
    asked: [],
    seed,
    askedAt: 0,
    score: 0,
    missed: [],
  };
}

export function nextInVolley(vocabulary: Vocabulary, volley: Volley, at: number): Volley {
  const asked = [...volley.asked, volley.question.word];
  return {
    ...volley,
    question: draw(vocabulary, volley.seed, asked),
    asked,
    askedAt: at,
    reply: undefined,
  };
}

/** `worth` is what a right answer scores. A question takes one reply. */
export function replyInVolley(
  volley: Volley,
  option: number | undefined,
  at: number,
  worth: number
): Volley {
  if (volley.reply) return volley;
  const correct = option === volley.question.answerIndex;
  const replied = { ...volley, reply: { option, correct, at } };
  return correct
    ? { ...replied, score: volley.score + worth }
    : { ...replied, missed: [...volley.missed, volley.question.word] };
}

export function replyEndsAt({ reply }: Volley): number | undefined {
  return reply && reply.at + (reply.correct ? HIT_MILLISECONDS : MISS_MILLISECONDS);
}
