import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Grid } from "@/components/ui/Grid";
import { KeyHint } from "@/components/ui/Option";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Colour } from "@/constants/palette";
import { usePreferences } from "@/contexts/PreferencesContext";
import { type Grade, GRADES, nextInterval } from "@/rules/scheduling";
import type { ReviewCard } from "@/types/progress";

const TONES: Record<Grade, Colour> = {
  again: "incorrect",
  hard: "almost",
  good: "correct",
  easy: "ink",
};

type Props = { card: ReviewCard; onGrade: (grade: Grade) => void };

/** The three passes share one interval and differ only in the ease they leave, so it is given once. */
export function GradeButtons({ card, onGrade }: Props): ReactNode {
  const { review } = usePreferences().strings;
  return (
    <Box gap={6}>
      <Text size="caption" tone="muted" centred>
        {review.returns(nextInterval(card, "good"))}
      </Text>
      <Grid columns={4} gap={6}>
        {GRADES.map((grade, index) => (
          <Touchable
            key={grade}
            row
            centred
            gap={6}
            fill="page"
            onPress={() => onGrade(grade)}
            style={styles.button}
          >
            <KeyHint>{index + 1}</KeyHint>
            <Text size="small" strong tone={TONES[grade]}>
              {review.grades[grade]}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Box>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 50, borderRadius: 18 } });
