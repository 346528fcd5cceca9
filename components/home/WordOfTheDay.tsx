import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { Box, Card } from "@/components/ui/Box";
import { Later } from "@/components/ui/Later";
import { Sentence } from "@/components/ui/Marked";
import { Label, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { Headword, WordKind } from "@/components/words/WordEntry";
import { GUTTER, TOUCH_TARGET } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary, VocabularyProvider } from "@/contexts/VocabularyContext";
import { clipOf } from "@/course/clips";
import { useClock } from "@/hooks/useProgress";
import { dayNumber } from "@/rules/calendar";
import { wordOfTheDay } from "@/rules/words";

function Entry({ day }: { day: number }): ReactNode {
  const { language } = usePreferences();
  const router = useRouter();
  const word = wordOfTheDay(useVocabulary(), day);
  return (
    <>
      <Touchable
        gap={4}
        accessibilityLanguage="es"
        onPress={() => router.navigate(`/learn/vocabulary/word/${word.id}`, { withAnchor: true })}
      >
        <Box style={styles.headword}>
          <Headword word={word} />
        </Box>
        <Text>
          <WordKind word={word} />
          {language === "en" && `  ${word.glossEn}`}
        </Text>
        <Text size="small" lang="es">
          {word.definitionEs}
        </Text>
        {word.examples.map(({ es }) => (
          <Sentence key={es} size="small" tone="muted" italic>
            {es}
          </Sentence>
        ))}
      </Touchable>
      <Box style={styles.play}>
        <PlayButton clip={clipOf.word(word)} text={word.headword} />
      </Box>
    </>
  );
}

export function WordOfTheDay(): ReactNode {
  const { strings } = usePreferences();
  const day = useClock(dayNumber);
  return (
    <Card gap={0} style={styles.card}>
      <Label>{strings.words.ofTheDay}</Label>
      <Later>
        <VocabularyProvider>
          <Entry day={day} />
        </VocabularyProvider>
      </Later>
    </Card>
  );
}

const styles = StyleSheet.create({
  // About the height of a loaded word, so that the tiles below hardly move when it arrives.
  card: { flexGrow: 1, minHeight: 220 },
  headword: { paddingRight: TOUCH_TARGET },
  play: { position: "absolute", top: GUTTER, right: GUTTER },
});
