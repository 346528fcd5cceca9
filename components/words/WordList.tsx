import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { Box } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { TYPE_SCALE } from "@/constants/typeScale";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { meaningOf, withArticle } from "@/rules/words";
import type { Word } from "@/types/content";

const ROW_PADDING = 10;
const PHONE_KEYBOARD = {
  keyboardDismissMode: "on-drag",
  keyboardShouldPersistTaps: "handled",
} as const;

/** A gloss fits one line; a Spanish definition needs two. */
const MEANINGS = { en: { size: "small", lines: 1 }, es: { size: "caption", lines: 2 } } as const;

type RowProps = {
  word: Word;
  height?: number;
  selected: boolean;
  last: boolean;
  onOpen: (word: Word) => void;
};

function WordRow({ word, height, selected, last, onOpen }: RowProps): ReactNode {
  const { language } = usePreferences();
  const { size, lines } = MEANINGS[language];
  return (
    <Box
      row
      fill="card"
      outline="hairline"
      style={[joinStyles(styles, "row", { last }), { height }]}
    >
      <Touchable
        grow
        accessibilityLanguage="es"
        aria-current={selected}
        onPress={() => onOpen(word)}
        style={styles.words}
      >
        <Text
          lang="es"
          strong={selected}
          tone={selected ? "accent" : "ink"}
          numberOfLines={height && 1}
        >
          {withArticle(word)}
        </Text>
        <Text size={size} tone="muted" numberOfLines={height && lines}>
          {meaningOf(word, language)}
        </Text>
      </Touchable>
      <PlayButton clip={clipOf.word(word)} text={word.headword} />
    </Box>
  );
}

type Props = { words: Word[]; selected?: Word; clearance: number; onOpen: (word: Word) => void };

export function WordList({ words, selected, clearance, onOpen }: Props): ReactNode {
  const { size, lines } = MEANINGS[usePreferences().language];
  const { textScale, largeText } = useLayout();
  const list = useRef<LegendListRef>(null);
  const listed = useRef(words);
  const [firstIndex] = useState(selected && words.indexOf(selected));

  // Rows of a known height need no measuring. Large text wraps instead, and is measured.
  const textHeight = TYPE_SCALE.body.lineHeight + lines * TYPE_SCALE[size].lineHeight;
  const estimate = Math.ceil(textHeight * textScale) + 2 * ROW_PADDING + 1;
  const height = largeText ? undefined : estimate;

  // New results start from the best match.
  useEffect(() => {
    if (listed.current === words) return;
    listed.current = words;
    if (list.current?.getState().scroll)
      void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  return (
    <LegendList
      key={height}
      ref={list}
      data={words}
      extraData={selected}
      // Equal rows are keyed by place, so that new results change their text and move nothing.
      keyExtractor={({ id }, index) => (height ? String(index) : id)}
      renderItem={({ item, index, data }) => (
        <WordRow
          word={item}
          height={height}
          selected={item === selected}
          last={index === data.length - 1}
          onOpen={onOpen}
        />
      )}
      estimatedItemSize={estimate}
      getFixedItemSize={() => height}
      initialScrollIndex={firstIndex || undefined}
      drawDistance={2 * estimate}
      recycleItems
      {...(process.env.EXPO_OS !== "web" && PHONE_KEYBOARD)}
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
  words: { paddingHorizontal: 16, paddingVertical: ROW_PADDING },
});
