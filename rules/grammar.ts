import type { GrammarTopic } from "@/types/content";

import type { Activity } from "./activity";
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
