import { type ReactNode, startTransition, useState } from "react";

import { Box } from "@/components/ui/Box";
import { Layer } from "@/components/ui/Layer";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { usePreferences } from "@/contexts/PreferencesContext";
import { SearchProvider, useSearch } from "@/contexts/SearchContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { categoryName } from "@/course/categories";
import { prepareSearch } from "@/course/search";
import { fold } from "@/rules/text";
import type { Category, Word } from "@/types/content";

import { CategoryList } from "./CategoryList";
import { SearchField } from "./SearchField";
import { WordResults } from "./WordResults";

function CountedScreen(props: ScreenProps): ReactNode {
  const { strings } = usePreferences();
  return <Screen aside={strings.words.count(useSearch().words.length)} {...props} />;
}

/** The results are drawn under the categories once a search is `expected`. A letter uncovers them. */
function CategoriesOrResults({ expected }: { expected: boolean }): ReactNode {
  const { query, subscribe, isSearching } = useSearch();
  const covered = fold(query) === "";
  return (
    <>
      <Layer subscribe={subscribe} isShown={() => !isSearching()}>
        <Box grow fill="page">
          <CategoryList />
        </Box>
      </Layer>
      {/* A phone would drop this plain view, and let touches through to the hidden categories. */}
      <Box grow collapsable={false} aria-hidden={covered} inert={covered}>
        {(expected || !covered) && <WordResults />}
      </Box>
    </>
  );
}

type Props = { scope: Category | "all" | "categories"; opened?: Word };

export function WordBrowser({ scope, opened }: Props): ReactNode {
  const { strings, language } = usePreferences();
  const { words, byCategory } = useVocabulary();
  const [expected, setExpected] = useState(false);
  const titles = { all: strings.words.all, categories: strings.places.vocabulary };

  function expectSearch(): void {
    prepareSearch(words);
    startTransition(() => setExpected(true));
  }

  return (
    <SearchProvider listed={typeof scope === "string" ? words : byCategory[scope.id]}>
      <CountedScreen
        title={typeof scope === "string" ? titles[scope] : categoryName(scope, language)}
        backTo={scope === "categories" ? "/learn" : "/learn/vocabulary"}
        fixed
      >
        <SearchField onFocus={expectSearch} />
        <Box grow>
          {scope === "categories" ? (
            <CategoriesOrResults expected={expected} />
          ) : (
            <WordResults opened={opened} />
          )}
        </Box>
      </CountedScreen>
    </SearchProvider>
  );
}
