import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Section } from "@/components/ui/Group";
import { Icon, type IconProps } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Label, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { PERSONS, PRONOUNS, SHORT_TENSE_NAMES, TENSE_NAMES, TENSES } from "@/constants/conjugation";
import { RADIUS } from "@/constants/layout";
import type { Colour } from "@/constants/palette";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { cellsAt, MASTERIES, type Mastery, masteryOf } from "@/rules/mastery";
import type { Cell } from "@/types/content";
import type { FormRecord, Table } from "@/types/progress";

import { typingAddress } from "./typingAddress";

const LOOKS: Record<Mastery, { fill: Colour; icon: IconProps }> = {
  new: { fill: "page", icon: { name: "pencil", tone: "muted" } },
  missed: { fill: "incorrectWash", icon: { name: "close", tone: "incorrect" } },
  learning: { fill: "almostWash", icon: { name: "up", tone: "almost" } },
  mastered: { fill: "correctWash", icon: { name: "check", tone: "correct" } },
};

type Props = { cells: Cell[]; forms: Table<FormRecord> };

export function MasteryCount({ cells, forms }: Props): ReactNode {
  const { strings } = usePreferences();
  const mastered = cellsAt("mastered", cells, forms).length;
  return (
    <Box
      gap={2}
      accessible
      role="img"
      aria-label={strings.masteredOf(mastered, cells.length)}
      style={styles.count}
    >
      <Text size="caption" tone="muted" centred>{`${mastered}/${cells.length}`}</Text>
      <ProgressBar fraction={mastered / cells.length} />
    </Box>
  );
}

export function MasteryGrid({ cells, forms }: Props): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();
  const { largeText } = useLayout();
  const { masteries } = strings.verbs;

  return (
    <Section
      label={strings.verbs.mastery}
      aside={
        <Label>{strings.countOf(cellsAt("mastered", cells, forms).length, cells.length)}</Label>
      }
    >
      <Card gap={4} style={styles.card}>
        <Box row gap={4}>
          {!largeText && <Box style={styles.person} />}
          {TENSES.map((tense) => (
            <Text
              key={tense}
              size="caption"
              tone="muted"
              centred
              numberOfLines={1}
              aria-hidden
              style={styles.spot}
            >
              {SHORT_TENSE_NAMES[tense]}
            </Text>
          ))}
        </Box>
        {PERSONS.map((person) => (
          <Box key={person} wrap gap={4}>
            <Text
              size="caption"
              tone="muted"
              numberOfLines={1}
              aria-hidden
              style={largeText ? styles.personAbove : styles.person}
            >
              {PRONOUNS[person][0]}
            </Text>
            {cells
              .filter((cell) => cell.person === person)
              .map(({ id, verb, tense }) => {
                const mastery = masteryOf(forms[id]);
                return (
                  <Touchable
                    key={id}
                    centred
                    aria-label={`${PRONOUNS[person][0]}, ${TENSE_NAMES[tense]}: ${masteries[mastery]}`}
                    fill={LOOKS[mastery].fill}
                    onPress={() => router.navigate(typingAddress({ verb: verb.id, tense, person }))}
                    style={styles.spot}
                  >
                    <Icon size={18} {...LOOKS[mastery].icon} />
                  </Touchable>
                );
              })}
          </Box>
        ))}
        <Box wrap centred style={styles.legend}>
          {MASTERIES.slice(1).map((mastery) => (
            <Box key={mastery} row gap={2}>
              <Icon size={16} {...LOOKS[mastery].icon} />
              <Text size="caption">{masteries[mastery]}</Text>
            </Box>
          ))}
        </Box>
        <Text size="caption" tone="muted" centred>
          {strings.verbs.masteryHint}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 52 },
  card: { padding: 14 },
  person: { width: 60, flexShrink: 0 },
  personAbove: { width: "100%" },
  spot: { flex: 1, borderRadius: RADIUS.tile },
  legend: { marginTop: 8, columnGap: 12 },
});
