import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { TextButton } from "@/components/ui/Button";
import { Explanation } from "@/components/ui/Marked";
import { OptionMark } from "@/components/ui/Option";
import { Text } from "@/components/ui/Text";
import { GAP } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { ListeningQuestion } from "@/types/content";

type Props = { question: ListeningQuestion; chosen: number; onHear: () => void };

/** A miss explains itself at once; a right answer keeps its explanation one tap away. */
export function AnswerReview({ question, chosen, onHear }: Props): ReactNode {
  const { strings, language } = usePreferences();
  const { prompt, options, notes, answerIndex } = question;
  const right = chosen === answerIndex;
  const [explained, setExplained] = useState(!right);

  return (
    <Box gap={GAP} style={styles.review}>
      <OptionMark state={right ? "correct" : "incorrect"} />
      <Box grow gap={2}>
        <Text lang="es">{prompt}</Text>
        {!right && (
          <Box style={styles.miss}>
            <Text size="small" tone="muted" struck lang="es">
              {options[chosen]}
            </Text>
            <Explanation>{notes[chosen][language]}</Explanation>
          </Box>
        )}
        <Text size="small" strong lang="es">
          {options[answerIndex]}
        </Text>
        {explained && <Explanation>{notes[answerIndex][language]}</Explanation>}
        <Box spread wrap>
          <TextButton icon="play" label={strings.listening.hearSentence} onPress={onHear} />
          {right && (
            <TextButton
              tone="muted"
              label={strings.listening.why}
              aria-expanded={explained}
              onPress={() => setExplained(!explained)}
            />
          )}
        </Box>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  review: { flexDirection: "row", paddingHorizontal: 16, paddingTop: 14, paddingBottom: 2 },
  miss: { marginBottom: 6 },
});
