import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButtons } from "@/components/audio/PlayButton";
import { Box, Card, Hairline } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { Example, Explanation } from "@/components/ui/Marked";
import { Label, Span, Text } from "@/components/ui/Text";
import { GAP, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { articleOf } from "@/rules/words";
import type { Word } from "@/types/content";

/** Longer headwords than this would not fit a small phone at the largest size. */
const HERO_LETTERS = 11;

export function Headword({ word, centred }: { word: Word; centred?: boolean }): ReactNode {
  const { short } = useLayout();
  const article = articleOf(word);
  return (
    <Text
      role="heading"
      aria-level={2}
      size={short || word.headword.length > HERO_LETTERS ? "display" : "hero"}
      lang="es"
      centred={centred}
    >
      {article !== "" && <Span tone="muted">{article} </Span>}
      <Span strong>{word.headword}</Span>
    </Text>
  );
}

export function WordKind({ word }: { word: Word }): ReactNode {
  const { types, genders } = usePreferences().strings.words;
  return (
    <Text size="small" tone="muted" italic>
      {word.gender ? genders[word.gender] : types[word.wordType]}
    </Text>
  );
}

type Props = {
  word: Word;
  autoplay?: boolean;
  /** Sets the card in two columns. */
  split?: boolean;
  /** Sets the play buttons beside the word, and `children` straight under it. */
  low?: boolean;
  children?: ReactNode;
};

/** Everything that the course says about a word, on one card. */
export function WordEntry({ word, autoplay, split, low, children }: Props): ReactNode {
  const { strings, language } = usePreferences();
  return (
    <Card row={split} gap={low ? 8 : 16} style={low && styles.low}>
      <Box spread={low} wrap={low} grow={split} gap={low ? 4 : 16}>
        <Box centred={!low} gap={low ? 0 : 2} style={styles.word}>
          <Headword word={word} centred={!low} />
          <WordKind word={word} />
          <Text size="title" lang="en" centred={!low}>
            {word.glossEn}
          </Text>
        </Box>
        <Box row centred gap={GAP}>
          <PlayButtons clip={clipOf.word(word)} text={word.headword} autoplay={autoplay} />
        </Box>
      </Box>
      {low ? children : !split && <Hairline />}
      <Box gap={split ? 8 : 16} style={split && styles.meaning}>
        <Box gap={4}>
          <Label>{strings.words.definition}</Label>
          <Text lang="es">{word.definitionEs}</Text>
        </Box>
        <Box gap={8}>
          <Label>{strings.examples}</Label>
          {word.examples.map((example, index) => (
            <Example key={index} example={example} />
          ))}
        </Box>
        {word.note && (
          <Box fill="page" gap={10} style={styles.note}>
            <Icon name="info" size={20} />
            <Explanation>{word.note[language]}</Explanation>
          </Box>
        )}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  low: { paddingTop: 10 },
  word: { flexShrink: 1 },
  meaning: { flex: 2 },
  note: { flexDirection: "row", borderRadius: RADIUS.tile, padding: GAP },
});
