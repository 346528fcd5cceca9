import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { Box } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { Later } from "@/components/ui/Later";
import { LiveText } from "@/components/ui/LiveText";
import { Text, type TextProps } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { type TextSize, TYPE_SCALE } from "@/constants/typeScale";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useSearch } from "@/contexts/SearchContext";
import { clipOf } from "@/course/clips";
import { meaningOf, withArticle } from "@/rules/words";
import type { Language, Word } from "@/types/content";

const PADDING = 10;

/** A gloss fits one line. A Spanish definition needs two, or three on a small phone. */
function useMeaningType(): { size: TextSize; lines: number } {
  const { language } = usePreferences();
  const { narrow } = useLayout();
  return language === "en"
    ? { size: "small", lines: 1 }
    : { size: "caption", lines: narrow ? 3 : 2 };
}

export function useRowHeight(): number {
  const { textScale } = useLayout();
  const { size, lines } = useMeaningType();
  const text = TYPE_SCALE.body.lineHeight + lines * TYPE_SCALE[size].lineHeight;
  return Math.ceil(text * textScale) + 2 * PADDING + 1;
}

type NewestProps = { index: number; read: (word: Word, language: Language) => string };

/** The text of the newest result at a place, which shows a frame before its row catches up. */
function Newest({ index, read }: NewestProps): ReactNode {
  const { language } = usePreferences();
  const { subscribe, newestWords } = useSearch();

  function text(): string {
    const word = newestWords().at(index);
    return word ? read(word, language) : "";
  }

  return <LiveText subscribe={subscribe} read={text} />;
}

type Props = {
  word: Word;
  /** For a row in the first screenful: its place, whose newest result it shows at once. */
  eagerAt?: number;
  /** Without a height the text wraps freely. */
  height?: number;
  selected: boolean;
  last: boolean;
  onOpen: () => void;
};

export function WordRow({ word, eagerAt, height, selected, last, onOpen }: Props): ReactNode {
  const { language } = usePreferences();
  const { size, lines } = useMeaningType();

  function showing(read: NewestProps["read"], lineLimit: number): TextProps {
    const numberOfLines = height && lineLimit;
    if (eagerAt === undefined) return { numberOfLines, children: read(word, language) };
    const children = <Newest index={eagerAt} read={read} />;
    return { numberOfLines, children, dataSet: { liveLines: String(lineLimit) } };
  }

  return (
    <Box
      row
      fill="card"
      outline="hairline"
      dataSet={{ wordRow: "" }}
      style={[joinStyles(styles, "row", { last }), { height }]}
    >
      <Touchable
        grow
        accessibilityLanguage="es"
        aria-current={selected}
        onPress={onOpen}
        style={styles.words}
      >
        <Text
          lang="es"
          strong={selected}
          tone={selected ? "accent" : "ink"}
          {...showing(withArticle, 1)}
        />
        <Text size={size} tone="muted" {...showing(meaningOf, lines)} />
      </Touchable>
      <Later>
        <PlayButton clip={clipOf.word(word)} text={word.headword} />
      </Later>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 12, borderBottomWidth: StyleSheet.hairlineWidth },
  last: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  words: { paddingLeft: 16, paddingRight: 4, paddingVertical: PADDING },
});
