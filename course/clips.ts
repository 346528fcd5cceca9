import type { Cell, Dialogue, ListeningExercise, Lookalike, Word } from "@/types/content";

/** Where each recording lies under assets/audio. */
export const clipOf = {
  word: ({ categoryId, id }: Word): string => `words/${categoryId}/${id}`,
  cell: ({ id }: Cell): string => `verbs/${id}`,
  lookalike: ({ spelling }: Lookalike): string => `lookalikes/${spelling}`,
  line: ({ id }: Dialogue, index: number): string => `dialogues/${id}/line_${index + 1}`,
  exercise: ({ id }: ListeningExercise): string => `listening/${id}`,
};
