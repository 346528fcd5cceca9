import type { GrammarTopic } from "@/types/content";

import type { Activity } from "./activity";
import { dateKey } from "./calendar";
import { POINTS } from "./points";
import { answerQuestion, scoreOf } from "./quizzes";

/** `results` ends with this answer. The last one of a check also sets the topic's best score. */
export function answerCheck({ id, questions }: GrammarTopic, results: boolean[]): Activity {
  return (progress, now) => {
    const outcome = answerQuestion("grammar", id, results[results.length - 1])(progress, now);
    if (results.length < questions.length) return outcome;
    const best = Math.max(scoreOf(results), progress.grammar[id]?.best ?? 0);
    return { ...outcome, changes: { grammar: { [id]: { best, total: questions.length } } } };
  };
}

export function readGuide(id: string): Activity {
  return ({ guides }, now) => ({
    kind: "grammar",
    refId: id,
    points: guides[id] ? 0 : POINTS.guide,
    changes: { guides: { [id]: guides[id] ?? { readAt: now.getTime() } } },
  });
}

export function finishDialogue(id: string, rolePlayed: boolean): Activity {
  return ({ dialogues }, now) => {
    const before = dialogues[id] ?? { paidDates: [], rolePlayed };
    const paid = before.paidDates.includes(dateKey(now));
    // Two dates, because a flight west can bring yesterday back.
    const paidDates = paid ? before.paidDates : [...before.paidDates, dateKey(now)].slice(-2);
    return {
      kind: "dialogue",
      refId: id,
      points: paid ? 0 : POINTS.dialogue,
      changes: { dialogues: { [id]: { paidDates, rolePlayed: rolePlayed || before.rolePlayed } } },
    };
  };
}

/** Time to think of a role-play line and say it at a learner's pace. */
export function speakingMilliseconds(line: string): number {
  return 2500 + 600 * line.split(" ").length;
}
