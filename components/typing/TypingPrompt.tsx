import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButtons } from "@/components/audio/PlayButton";
import { SoundHint } from "@/components/audio/SoundHint";
import { Box } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { PERSON_LABELS, PRONOUNS, TENSE_NAMES } from "@/constants/conjugation";
import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { glossOf } from "@/course/verbs";
import type { Cell } from "@/types/content";

type Props = { cell: Cell; spoken: boolean; compact: boolean };

export function TypingPrompt({ cell, spoken, compact }: Props): ReactNode {
  const { strings, language } = usePreferences();
  const { typing } = strings;
  const grand = useLayout().roomy && !compact;
  const { verb, person, tense } = cell;
  const pill = {
    size: compact ? "small" : "body",
    fill: grand ? "page" : "card",
    lang: "es",
  } as const;
  const verbSize = grand ? "score" : "hero";

  return (
    <Box
      centred
      wrap={compact}
      gap={compact ? 6 : 10}
      fill={grand ? "card" : undefined}
      style={joinStyles(styles, { spaced: !compact, grand })}
    >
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
              size={compact ? "heading" : verbSize}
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
            <Pill {...pill}>{compact ? PRONOUNS[person][0] : PERSON_LABELS[person]}</Pill>
            <Pill {...pill}>{TENSE_NAMES[tense]}</Pill>
          </Box>
        </>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: 14, paddingBottom: 4 },
  grand: { minHeight: 240, paddingTop: 4, borderRadius: RADIUS.card },
});
