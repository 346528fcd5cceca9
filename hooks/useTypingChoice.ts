import { useStore } from "@/contexts/ProgressContext";
import { cellsOf, EVERY_FORM } from "@/course/verbs";
import type { TypingChoice } from "@/types/progress";

import { useProgress } from "./useProgress";

/** The remembered choice of forms. One that would leave nothing to ask is neither saved nor used. */
export function useTypingChoice(): [TypingChoice, (choice: TypingChoice) => void] {
  const store = useStore();
  const saved = useProgress("settings").typing;

  function remember(typing: TypingChoice): void {
    if (cellsOf(typing).length > 0) store.update(() => ({ settings: { typing } }));
  }

  return [saved && cellsOf(saved).length > 0 ? saved : EVERY_FORM, remember];
}
