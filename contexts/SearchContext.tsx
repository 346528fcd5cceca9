import { createContext, type ReactNode, startTransition, useRef, useState } from "react";

import { searchWords } from "@/course/search";
import { Signal } from "@/device/Signal";
import { fold } from "@/rules/text";
import type { Word } from "@/types/content";

import { useProvided } from "./useProvided";
import { useVocabulary } from "./VocabularyContext";

type Outcome = { query: string; matches?: Word[] };

type Search = {
  /** The query and its words, which follow a keystroke by a frame because lists are slow to redraw. */
  query: string;
  words: Word[];
  search: (query: string) => void;
  /** Reports a keystroke at once, for the little that is redrawn in its own frame. */
  subscribe: Signal["subscribe"];
  newestWords: () => Word[];
  isSearching: () => boolean;
};

const SearchContext = createContext<Search | undefined>(undefined);

type Props = { listed: Word[]; children: ReactNode };

/** `listed` stands while the field is empty. A search always covers every word. */
export function SearchProvider({ listed, children }: Props): ReactNode {
  const vocabulary = useVocabulary();
  const [typed] = useState(() => new Signal());
  const [settled, settle] = useState<Outcome>({ query: "" });
  const newest = useRef<Word[]>(undefined);

  function search(query: string): void {
    const matches = fold(query) === "" ? undefined : searchWords(vocabulary.words, query);
    newest.current = matches;
    typed.notify();
    startTransition(() => settle({ query, matches }));
  }

  const value: Search = {
    query: settled.query,
    words: settled.matches ?? listed,
    search,
    subscribe: typed.subscribe,
    newestWords: () => newest.current ?? listed,
    isSearching: () => newest.current !== undefined,
  };
  return <SearchContext value={value}>{children}</SearchContext>;
}

export function useSearch(): Search {
  return useProvided(SearchContext, "SearchProvider");
}
