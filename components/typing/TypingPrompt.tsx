import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButtons } from "@/components/audio/PlayButton";
import { SoundHint } from "@/components/audio/SoundHint";
import { Box } from "@/components/ui/Box";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { PERSON_LABELS, PRONOUNS, TENSE_NAMES } from "@/constants/conjugation";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { glossOf } from "@/course/verbs";
import type { Cell } from "@/types/content";

type Props = { cell: Cell; spoken: boolean; compact: boolean };

export function TypingPrompt({ cell, spoken, compact }: Props): ReactNode {
  const { strings, language } = usePreferences();
  const { typing } = strings;
  const { verb, person, tense } = cell;
  const size = compact ? "small" : "body";

  return (
    <Box centred wrap={compact} gap={compact ? 6 : 10} style={!compact && styles.roomy}>
      {spoken ? (
        <>
          <Text size={compact ? "small" : "title"} strong centred>
            {typing.whatYouHear}
          </Text>
          <Box wrap centred gap={10}>
            <PlayButtons
              clip={clipOf.cell(cell)}
              text={typing.theForm}
              size={compact ? undefined : 64}
              autoplay
            />
          </Box>
          {!compact && <SoundHint />}
        </>
      ) : (
        <>
          <Box centred>
            <Text
              role="heading"
              aria-level={2}
              size={compact ? "heading" : "hero"}
              strong
              lang="es"
            >
              {verb.infinitive}
            </Text>
            {!compact && (
              <Text size="small" tone="muted" centred>
                {glossOf(verb, language)}
              </Text>
            )}
          </Box>
          <Box wrap centred gap={6}>
            <Pill size={size} lang="es">
              {compact ? PRONOUNS[person][0] : PERSON_LABELS[person]}
            </Pill>
            <Pill size={size} lang="es">
              {TENSE_NAMES[tense]}
            </Pill>
          </Box>
        </>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ roomy: { paddingTop: 14, paddingBottom: 4 } });
