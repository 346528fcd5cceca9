import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { SCREENFUL, useSearch } from "@/contexts/SearchContext";
import { useClearance } from "@/hooks/useClearance";
import type { Word } from "@/types/content";

import { useRowHeight, WordRow } from "./WordRow";

const PHONE_KEYBOARD = {
  keyboardDismissMode: "on-drag",
  keyboardShouldPersistTaps: "handled",
} as const;

type Props = { selected?: Word; onOpen: (word: Word) => void };

export function WordList({ selected, onOpen }: Props): ReactNode {
  const { words, newestWords } = useSearch();
  const { largeText } = useLayout();
  const clearance = useClearance();
  const list = useRef<LegendListRef>(null);
  const previous = useRef(words);
  const [firstIndex] = useState(selected ? words.indexOf(selected) : 0);
  const listed = useDeferredValue(true, false) ? words : words.slice(0, firstIndex + SCREENFUL);
  const [listHeight, setListHeight] = useState(0);

  // Rows are all of one height, unless large text has to wrap.
  const estimate = useRowHeight();
  const height = largeText ? undefined : estimate;
  const eagerRows = height ? Math.min(SCREENFUL, Math.ceil((listHeight - clearance) / height)) : 0;

  // New results start from the best match.
  useEffect(() => {
    if (previous.current === words) return;
    previous.current = words;
    if (list.current?.getState().scroll)
      void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  function openAt(index: number): void {
    const word = newestWords().at(index);
    if (word) onOpen(word);
  }

  return (
    <LegendList
      key={height}
      ref={list}
      data={listed}
      extraData={`${selected?.id} ${listed.length} ${eagerRows}`}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      // Equal rows are keyed by place, so that new results change their text and move nothing.
      keyExtractor={({ id }, index) => (height ? String(index) : id)}
      renderItem={({ item, index, data }) => (
        <WordRow
          word={item}
          eagerAt={index < eagerRows ? index : undefined}
          height={height}
          selected={item === selected}
          last={index === data.length - 1}
          onOpen={() => (index < eagerRows ? openAt(index) : onOpen(item))}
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
});
