import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { IconButton, TextButton } from "@/components/ui/Button";
import { Section } from "@/components/ui/Group";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { Player } from "@/hooks/usePlayer";
import type { ListeningExercise } from "@/types/content";

export function Transcript({
  exercise,
  player,
}: {
  exercise: ListeningExercise;
  player: Player;
}): ReactNode {
  const { strings } = usePreferences();
  const [english, setEnglish] = useState(false);

  return (
    <Section
      label={strings.listening.transcript}
      aside={
        <TextButton
          label={english ? strings.hideEnglish : strings.showEnglish}
          onPress={() => setEnglish(!english)}
        />
      }
    >
      <Card gap={0} style={styles.card}>
        {exercise.transcript.map(({ es, en }, sentence) => {
          const current = player.sentence === sentence;
          const looping = current && player.playing && Boolean(player.excerpt?.loop);
          return (
            <Box key={sentence} row fill={current ? "accentWash" : undefined} style={styles.line}>
              <Touchable
                grow
                aria-current={current}
                accessibilityLanguage="es"
                onPress={() => player.playExcerpt({ sentence, loop: false })}
                style={styles.sentence}
              >
                <Text lang="es">{es}</Text>
                {english && (
                  <Text size="small" tone={current ? "ink" : "muted"} lang="en">
                    {en}
                  </Text>
                )}
              </Touchable>
              <IconButton
                icon="loop"
                role="switch"
                aria-checked={looping}
                label={strings.listening.loopSentence(sentence + 1)}
                fill={looping ? "accent" : undefined}
                tone={looping ? "onFill" : "muted"}
                onPress={
                  looping ? player.toggle : () => player.playExcerpt({ sentence, loop: true })
                }
              />
            </Box>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  line: { borderRadius: RADIUS.tile, paddingRight: 4 },
  sentence: {
    justifyContent: "center",
    paddingLeft: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
  },
});
