import { createContext, type ReactNode } from "react";

import type { Vocabulary } from "@/types/content";

import { useLoaded } from "./useLoaded";
import { useProvided } from "./useProvided";

const VocabularyContext = createContext<Vocabulary | undefined>(undefined);

async function importVocabulary(): Promise<Vocabulary> {
  return (await import("@/course/vocabulary")).VOCABULARY;
}

/** Loads the words on first use. */
export function VocabularyProvider({ children }: { children: ReactNode }): ReactNode {
  const vocabulary = useLoaded(importVocabulary);
  return vocabulary && <VocabularyContext value={vocabulary}>{children}</VocabularyContext>;
}

export function useVocabulary(): Vocabulary {
  return useProvided(VocabularyContext, "VocabularyProvider");
}
