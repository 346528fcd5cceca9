import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { Box } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { meaningOf, withArticle } from "@/rules/words";
import type { Word } from "@/types/content";

const ROW_HEIGHT = 66;

type RowProps = { word: Word; selected: boolean; last: boolean; onOpen: (word: Word) => void };

function WordRow({ word, selected, last, onOpen }: RowProps): ReactNode {
  const { language } = usePreferences();
  return (
    <Box row fill="card" outline="hairline" style={joinStyles(styles, "row", { last })}>
      <Touchable grow aria-current={selected} onPress={() => onOpen(word)} style={styles.words}>
        <Text lang="es" strong={selected} tone={selected ? "accent" : "ink"}>
          {withArticle(word)}
        </Text>
        <Text size={language === "es" ? "caption" : "small"} tone="muted">
          {meaningOf(word, language)}
        </Text>
      </Touchable>
      <PlayButton clip={clipOf.word(word)} text={word.headword} />
    </Box>
  );
}

type Props = { words: Word[]; selected?: Word; clearance: number; onOpen: (word: Word) => void };

export function WordList({ words, selected, clearance, onOpen }: Props): ReactNode {
  const list = useRef<LegendListRef>(null);

  const [firstIndex] = useState(selected && words.indexOf(selected));
  const listed = useRef(words);

  // New results start from the best match.
  useEffect(() => {
    if (listed.current === words) return;
    listed.current = words;
    if (list.current?.getState().scroll)
      void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  return (
    <LegendList
      ref={list}
      data={words}
      extraData={`${selected?.id} ${words.length}`}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <WordRow
          word={item}
          selected={item === selected}
          last={index === words.length - 1}
          onOpen={onOpen}
        />
      )}
      estimatedItemSize={ROW_HEIGHT}
      initialScrollIndex={firstIndex || undefined}
      recycleItems
      keyboardDismissMode={process.env.EXPO_OS === "web" ? "none" : "on-drag"}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom: clearance }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  row: { paddingRight: 12, borderBottomWidth: StyleSheet.hairlineWidth },
  last: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  words: { paddingHorizontal: 16, paddingVertical: 10 },
});
