import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SoundHint } from "@/components/audio/SoundHint";
import { Box, Card } from "@/components/ui/Box";
import { Disc } from "@/components/ui/Disc";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { EXERCISE_EMBLEMS } from "@/constants/emblems";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { ListeningExercise } from "@/types/content";

type Props = { exercise: ListeningExercise; audible: boolean };

/** Sets the scene, in the place where the transcript will open. */
export function Briefing({ exercise, audible }: Props): ReactNode {
  const { strings, language } = usePreferences();
  const { roomy } = useLayout();
  const lines = (
    <Box gap={roomy ? 8 : 4}>
      <Text size={roomy ? "title" : "small"} tone={roomy ? "ink" : "muted"} italic centred>
        {exercise.setting[language]}
      </Text>
      {audible && (
        <>
          <Box row centred gap={4}>
            <Icon name="lock" tone="muted" size={15} />
            <Text size="caption" tone="muted">
              {strings.listening.transcriptLocked}
            </Text>
          </Box>
          <SoundHint />
        </>
      )}
    </Box>
  );
  if (!roomy) return lines;
  return (
    <Card centred gap={16} style={styles.card}>
      <Disc size={88} fill="accentWash">
        <Icon name={EXERCISE_EMBLEMS[exercise.id]} size={44} />
      </Disc>
      {lines}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
