import { compact } from "es-toolkit/array/compact";
import { useIsFocused, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { SplitGroup } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { ScrollingPane } from "@/components/ui/ScrollingPane";
import { CATEGORY_EMBLEMS } from "@/constants/emblems";
import type { IconName } from "@/constants/icons";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { CATEGORIES, categoryName } from "@/course/categories";
import { useAfterRest } from "@/hooks/useAfterRest";
import { useProgress } from "@/hooks/useProgress";
import { isMastered } from "@/rules/scheduling";
import type { Word } from "@/types/content";

const NO_BREAK = "\u00A0";

export function CategoryList(): ReactNode {
  const { strings, language } = usePreferences();
  const vocabulary = useVocabulary();
  const router = useRouter();
  const cards = useProgress("cards");

  // Whichever category is chosen takes over this screen, with its rows already made.
  useAfterRest(() => router.prefetch("/learn/vocabulary/all"), useIsFocused());

  function row(id: string, title: string, emblem: IconName, words: Word[]): ReactNode {
    const held = words.flatMap((word) => cards[word.id] ?? []);
    const mastered = held.filter(isMastered).length;
    const details = [
      strings.words.count(words.length),
      held.length > mastered && strings.words.reviewCount(held.length - mastered),
      mastered > 0 && strings.words.masteredCount(mastered),
    ];
    return (
      <Row
        key={id}
        title={title}
        detail={compact(details)
          .map((detail) => detail.replaceAll(" ", NO_BREAK))
          .join(`${NO_BREAK}· `)}
        emblem={<Icon name={emblem} />}
        onPress={() => router.navigate(`/learn/vocabulary/${id}`)}
      />
    );
  }

  const rows = [
    row("all", strings.words.all, "dictionary", vocabulary.words),
    ...CATEGORIES.map((category) =>
      row(
        category.id,
        categoryName(category, language),
        CATEGORY_EMBLEMS[category.id],
        vocabulary.byCategory[category.id]
      )
    ),
  ];

  return (
    <ScrollingPane>
      <SplitGroup>{rows}</SplitGroup>
    </ScrollingPane>
  );
}
