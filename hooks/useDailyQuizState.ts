import { usePreferences } from "@/contexts/PreferencesContext";
import { dateKey } from "@/rules/calendar";
import { QUIZ_LENGTH, scoreOf } from "@/rules/quizzes";

import { useClock, useProgress } from "./useProgress";

/** Where today's quiz stands, in words. It has a score once it is finished. */
export function useDailyQuizState(): { detail: string; score?: number } {
  const { strings } = usePreferences();
  const results = useProgress("dailyQuizzes")[useClock(dateKey)] ?? [];
  if (results.length === QUIZ_LENGTH)
    return { detail: strings.quiz.doneToday, score: scoreOf(results) };
  return {
    detail:
      results.length > 0
        ? strings.quiz.answered(results.length, QUIZ_LENGTH)
        : strings.questionCount(QUIZ_LENGTH),
  };
}
