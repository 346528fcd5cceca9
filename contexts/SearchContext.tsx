import {
  createContext,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import { searchWords } from "@/course/search";
import { fold } from "@/rules/text";
import type { Word } from "@/types/content";

import { useProvided } from "./useProvided";
import { useVocabulary } from "./VocabularyContext";

type Search = {
  query: string;
  setQuery: (query: string) => void;
  searching: boolean;
  words: Word[];
};

type Settled = { words: Word[]; newestAt: (index: number) => Word | undefined };

const SearchContext = createContext<Search | undefined>(undefined);
const SettledContext = createContext<Settled | undefined>(undefined);

/** `listed` stands while the field is empty. A search always covers every word. */
export function SearchProvider({
  listed,
  children,
}: {
  listed: Word[];
  children: ReactNode;
}): ReactNode {
  const vocabulary = useVocabulary();
  const [query, setQuery] = useState("");
  const searching = fold(query) !== "";
  const words = searching ? searchWords(vocabulary.words, query) : listed;
  const newest = useRef(words);
  useLayoutEffect(() => {
    newest.current = words;
  }, [words]);
  const settled: Settled = {
    words: useDeferredValue(words),
    newestAt: (index) => newest.current.at(index),
  };
  return (
    <SearchContext value={{ query, setQuery, searching, words }}>
      <SettledContext value={settled}>{children}</SettledContext>
    </SearchContext>
  );
}

/** Redraws within the keystroke's own frame, so it is for the field and bare text alone. */
export function useSearch(): Search {
  return useProvided(SearchContext, "SearchProvider");
}

/** The same results a frame later, for whatever is slow to redraw. */
export function useSettledSearch(): Settled {
  return useProvided(SettledContext, "SearchProvider");
}
