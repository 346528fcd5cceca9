import { createContext, type ReactNode, startTransition, useRef, useState } from "react";

import { searchWords } from "@/course/search";
import { Signal } from "@/device/Signal";
import { fold } from "@/rules/text";
import type { Word } from "@/types/content";

import { useProvided } from "./useProvided";
import { useVocabulary } from "./VocabularyContext";

/** More words than any screen shows at once. */
export const SCREENFUL = 30;

type Search = {
  /** The query and its words, which follow a keystroke by a frame because lists are slow to redraw. */
  query: string;
  words: Word[];
  search: (query: string) => void;
  /** Reports a keystroke at once, for the little that is redrawn in its own frame. */
  subscribe: Signal["subscribe"];
  /** The first screenful, at least, of the words for the last keystroke. */
  newestWords: () => Word[];
  isSearching: () => boolean;
};

const SearchContext = createContext<Search | undefined>(undefined);

type Props = { listed: Word[]; children: ReactNode };

function matchesOf(words: Word[], query: string, limit?: number): Word[] | undefined {
  return fold(query) === "" ? undefined : searchWords(words, query, limit);
}

/** `listed` stands while the field is empty. A search always covers every word. */
export function SearchProvider({ listed, children }: Props): ReactNode {
  const { words } = useVocabulary();
  const [typed] = useState(() => new Signal());
  const [query, setQuery] = useState("");
  const newest = useRef<Word[]>(undefined);

  function search(text: string): void {
    newest.current = matchesOf(words, text, SCREENFUL);
    typed.notify();
    startTransition(() => setQuery(text));
  }

  const value: Search = {
    query,
    words: matchesOf(words, query) ?? listed,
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
