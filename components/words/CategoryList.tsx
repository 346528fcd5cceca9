import { compact } from "es-toolkit/array/compact";
import {
  type NativeStackNavigationProp,
  useIsFocused,
  useNavigation,
  useRouter,
} from "expo-router";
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

export function CategoryList(): ReactNode {
  const { strings, language } = usePreferences();
  const vocabulary = useVocabulary();
  const router = useRouter();
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const cards = useProgress("cards");

  // Whichever category is chosen takes over this screen, with its rows already made.
  useAfterRest(() => {
    if (navigation.getState().preloadedRoutes.length === 0)
      router.prefetch("/learn/vocabulary/all");
  }, useIsFocused());

  function row(id: string, title: string, emblem: IconName, words: Word[]): ReactNode {
    const held = words.flatMap((word) => cards[word.id] ?? []);
    const mastered = held.filter(isMastered).length;
    const standing = compact([
      held.length > mastered && strings.words.reviewCount(held.length - mastered),
      mastered > 0 && strings.words.masteredCount(mastered),
    ]);
    const lines = compact([strings.words.count(words.length), standing.join(" · ")]);
    return (
      <Row
        key={id}
        title={title}
        detail={lines.join(standing.length > 1 ? "\n" : " · ")}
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
