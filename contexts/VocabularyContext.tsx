import { createContext, type ReactNode, useEffect, useState } from "react";

import type { Vocabulary } from "@/types/content";

import { useProvided } from "./useProvided";

const VocabularyContext = createContext<Vocabulary | undefined>(undefined);

let loaded: Vocabulary | undefined;

async function loadVocabulary(): Promise<Vocabulary> {
  loaded = (await import("@/course/vocabulary")).VOCABULARY;
  return loaded;
}

/** Loads the words on first use. Suspense is avoided: it holds a fallback for at least 300 ms. */
export function VocabularyProvider({ children }: { children: ReactNode }): ReactNode {
  const [vocabulary, setVocabulary] = useState<Vocabulary | Error | undefined>(loaded);

  useEffect(() => {
    if (!vocabulary) loadVocabulary().then(setVocabulary, setVocabulary);
  }, [vocabulary]);

  if (vocabulary instanceof Error) throw vocabulary;
  return vocabulary && <VocabularyContext value={vocabulary}>{children}</VocabularyContext>;
}

export function useVocabulary(): Vocabulary {
  return useProvided(VocabularyContext, "VocabularyProvider");
}
