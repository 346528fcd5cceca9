import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/ui/Box";
import { Message } from "@/components/ui/Message";
import { Screen } from "@/components/ui/Screen";
import { GAP, GUTTER } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { categoryName } from "@/course/categories";
import { searchWords } from "@/course/search";
import { fold } from "@/rules/text";
import type { Category, Word } from "@/types/content";

import { CategoryList } from "./CategoryList";
import { SearchField } from "./SearchField";
import { WordDetail } from "./WordDetail";
import { WordList } from "./WordList";

type Props = {
  /** What is listed while the search field is empty. A search always covers every word. */
  scope: Category | "all" | "categories";
  opened?: Word;
};

export function WordBrowser({ scope, opened }: Props): ReactNode {
  const { strings, language } = usePreferences();
  const vocabulary = useVocabulary();
  const router = useRouter();
  const { wide } = useLayout();
  const clearance = useSafeAreaInsets().bottom + GUTTER;
  const [query, setQuery] = useState("");
  const [picked, setPicked] = useState(opened);

  const searching = fold(query) !== "";
  const words =
    searching || typeof scope === "string"
      ? searchWords(vocabulary.words, query)
      : vocabulary.byCategory[scope.id];
  const shown = picked && words.includes(picked) ? picked : words[0];
  const titles = { all: strings.words.all, categories: strings.places.vocabulary };
  const open = wide ? setPicked : ({ id }: Word) => router.navigate(`/learn/vocabulary/word/${id}`);

  const scrolling = (content: ReactNode): ReactNode => (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: GAP, paddingBottom: clearance }}
    >
      {content}
    </ScrollView>
  );

  function body(): ReactNode {
    if (scope === "categories" && !searching) return scrolling(<CategoryList />);
    if (words.length === 0)
      return scrolling(<Message icon="searchOff" {...strings.words.noMatch} />);
    return (
      <Box grow gap={GUTTER} style={styles.panes}>
        <Box grow>
          <WordList
            words={words}
            selected={wide ? shown : undefined}
            clearance={clearance}
            onOpen={open}
          />
        </Box>
        {wide && <Box grow>{scrolling(<WordDetail word={shown} />)}</Box>}
      </Box>
    );
  }

  return (
    <Screen
      title={typeof scope === "string" ? titles[scope] : categoryName(scope, language)}
      backTo={scope === "categories" ? "/learn" : "/learn/vocabulary"}
      aside={strings.words.count(words.length)}
      fixed
    >
      <SearchField query={query} onChange={setQuery} />
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flexDirection: "row" } });
