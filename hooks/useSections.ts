import { usePreferences } from "@/contexts/PreferencesContext";
import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { deckOf, LESSONS, WORD_IDS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { countRecorded } from "@/course/lookup";
import { CELLS } from "@/course/verbs";
import { countDone } from "@/rules/lessons";
import { countScored } from "@/rules/listening";
import { cellsAt } from "@/rules/mastery";

import { useWholeProgress } from "./useProgress";

export const SECTIONS = [
  "lessons",
  "vocabulary",
  "grammar",
  "verbs",
  "dialogues",
  "listening",
] as const;

type Standing = { fraction: number; detail: string };

/** How far the learner has come in each section of the course. */
export function useSections(): Record<(typeof SECTIONS)[number], Standing> {
  const { strings } = usePreferences();
  const { lessons, cards, grammar, forms, dialogues, listening } = useWholeProgress();
  const standing = (done: number, total: number, describe: typeof strings.doneOf): Standing => ({
    fraction: done / total,
    detail: describe(done, total),
  });
  return {
    lessons: standing(countDone(LESSONS, lessons), LESSONS.length, strings.doneOf),
    vocabulary: standing(deckOf(cards).length, WORD_IDS.length, strings.words.studiedOf),
    grammar: standing(countRecorded(TOPICS, grammar), TOPICS.length, strings.doneOf),
    verbs: standing(cellsAt("mastered", CELLS, forms).length, CELLS.length, strings.masteredOf),
    dialogues: standing(countRecorded(DIALOGUES, dialogues), DIALOGUES.length, strings.doneOf),
    listening: standing(countScored(EXERCISES, listening), EXERCISES.length, strings.doneOf),
  };
}
