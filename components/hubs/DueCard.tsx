import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useDeck } from "@/hooks/useDeck";

/** The way into review, with how many cards are waiting. */
export function DueCard(): ReactNode {
  const { strings } = usePreferences();
  const { review } = strings;
  const router = useRouter();
  const { wide } = useLayout();
  const { deck, due, mastered } = useDeck();
  const idleLabel = deck.length === 0 ? review.getCards : review.caughtUp;

  return (
    <Card gap={10} style={styles.card}>
      <Box spread gap={8}>
        <Box grow>
          <Text role="heading" aria-level={2} size="title" strong>
            {strings.places.review}
          </Text>
          <Text size="small" tone="muted">
            {review.dueNow(due.length)}
          </Text>
        </Box>
        <Text size="hero" strong>
          {strings.number(due.length)}
        </Text>
      </Box>
      {wide && (
        <Box gap={6}>
          {deck.length > 0 && <ProgressBar fraction={mastered / deck.length} />}
          <Text size="small" tone="muted">
            {deck.length > 0 ? strings.masteredOf(mastered, deck.length) : review.noCards.text}
          </Text>
        </Box>
      )}
      <Button
        look={due.length > 0 ? "primary" : "onCard"}
        label={due.length > 0 ? review.start : idleLabel}
        onPress={() => router.navigate("/review")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "space-between" } });
