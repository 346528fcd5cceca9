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

export function GradeButtons({
  card,
  onGrade,
}: {
  card: ReviewCard;
  onGrade: (grade: Grade) => void;
}): ReactNode {
  const { strings } = usePreferences();
  return (
    <Grid columns={4} gap={6}>
      {GRADES.map((grade, index) => (
        <Touchable
          key={grade}
          centred
          fill="page"
          onPress={() => onGrade(grade)}
          style={styles.button}
        >
          <Box row gap={6}>
            <KeyHint>{index + 1}</KeyHint>
            <Text size="small" strong tone={TONES[grade]}>
              {strings.review.grades[grade]}
            </Text>
          </Box>
          <Text size="caption" tone="muted">
            {strings.days(nextInterval(card, grade))}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 50, borderRadius: 18 } });
