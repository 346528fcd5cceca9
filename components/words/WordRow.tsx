import { createContext, type ReactNode, useContext, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { Box } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { TYPE_SCALE } from "@/constants/typeScale";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { meaningOf, withArticle } from "@/rules/words";
import type { Language, Word } from "@/types/content";

const PADDING = 10;

/** A gloss fits one line; a Spanish definition needs two. */
const MEANINGS = { en: { size: "small", lines: 1 }, es: { size: "caption", lines: 2 } } as const;

/** The newest results. A row's text shows them a frame before the list itself catches up. */
export const NewestWords = createContext<Word[]>([]);

export function rowHeight(language: Language, textScale: number): number {
  const { size, lines } = MEANINGS[language];
  const text = TYPE_SCALE.body.lineHeight + lines * TYPE_SCALE[size].lineHeight;
  return Math.ceil(text * textScale) + 2 * PADDING + 1;
}

/** Without a height the text wraps freely. */
type LinesProps = { index: number; selected: boolean; height?: number };

function Lines({ index, selected, height }: LinesProps): ReactNode {
  const { language } = usePreferences();
  const { size, lines } = MEANINGS[language];
  const shown = useContext(NewestWords).at(index);
  if (!shown) return null;
  return (
    <>
      <Text
        lang="es"
        strong={selected}
        tone={selected ? "accent" : "ink"}
        numberOfLines={height && 1}
      >
        {withArticle(shown)}
      </Text>
      <Text size={size} tone="muted" numberOfLines={height && lines}>
        {meaningOf(shown, language)}
      </Text>
    </>
  );
}

type Props = LinesProps & { word: Word; last: boolean; onOpen: (index: number) => void };

export function WordRow({ word, last, onOpen, ...lines }: Props): ReactNode {
  const { index, selected, height } = lines;
  // The button is half of a row's cost, so a new list draws its text first.
  const settled = useDeferredValue(true, false);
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
        onPress={() => onOpen(index)}
        style={styles.words}
      >
        <Lines {...lines} />
      </Touchable>
      {settled && <PlayButton clip={clipOf.word(word)} text={word.headword} />}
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
  words: { paddingHorizontal: 16, paddingVertical: PADDING },
});
