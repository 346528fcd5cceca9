import type { ReactNode } from "react";

import { NotFound } from "@/components/frame/NotFound";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { CATEGORIES, categoryName } from "@/course/categories";
import { findById, getById } from "@/course/lookup";

import { WordBrowser } from "./WordBrowser";
import { WordDetail } from "./WordDetail";

/** On a wide screen a word is shown beside the rest of its category. */
export function WordPage({ id }: { id: string }): ReactNode {
  const { language } = usePreferences();
  const { wide } = useLayout();
  const word = findById(useVocabulary().words, id);
  if (!word) return <NotFound />;

  const category = getById(CATEGORIES, word.categoryId);
  if (wide) return <WordBrowser scope={category} opened={word} />;
  return (
    <Screen title={categoryName(category, language)} backTo={`/learn/vocabulary/${category.id}`}>
      <WordDetail word={word} />
    </Screen>
  );
}
