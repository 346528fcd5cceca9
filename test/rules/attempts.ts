import { newAttempt, withHeard } from "@/rules/listening";
import type { ListeningExercise } from "@/types/content";
import type { Attempt } from "@/types/progress";

/** The clip heard once at normal speed, with the first `score` questions answered rightly. */
export function attemptAt({ questions, duration }: ListeningExercise, score = Infinity): Attempt {
  const answers = questions.map(({ id, answerIndex }, position) => [
    id,
    position < score ? answerIndex : (answerIndex + 1) % 3,
  ]);
  return { ...withHeard(newAttempt(1), duration, 1), answers: Object.fromEntries(answers) };
}
