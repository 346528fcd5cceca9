import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Label, Text } from "@/components/ui/Text";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { CATEGORIES, categoryName } from "@/course/categories";
import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { LESSONS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { VERBS } from "@/course/verbs";
import { useWholeProgress } from "@/hooks/useProgress";
import type { SECTIONS } from "@/hooks/useSections";
import { statusOf } from "@/rules/lessons";

const NAMED = 3;

/** The next few things to do in a section, or the first few where it has no order or is finished. */
export function ComingUp({ section }: { section: (typeof SECTIONS)[number] }): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  const { upright } = useLayout();
  const { lessons, grammar, dialogues, listening } = useWholeProgress();

  const items: { name: string; ahead?: boolean }[] = {
    lessons: () =>
      LESSONS.map((item) => ({ name: titleOf(item), ahead: statusOf(item, lessons) !== "done" })),
    vocabulary: () => CATEGORIES.map((item) => ({ name: categoryName(item, language) })),
    grammar: () => TOPICS.map((item) => ({ name: titleOf(item), ahead: !grammar[item.id] })),
    verbs: () => VERBS.map((item) => ({ name: item.infinitive })),
    dialogues: () => DIALOGUES.map((item) => ({ name: titleOf(item), ahead: !dialogues[item.id] })),
    listening: () =>
      EXERCISES.map((item) => ({
        name: titleOf(item),
        ahead: listening[item.id]?.best === undefined,
      })),
  }[section]();
  const ahead = items.filter((item) => item.ahead);
  const names = (ahead.length > 0 ? ahead : items).slice(0, NAMED).map(({ name }) => name);

  return (
    <Box style={styles.block}>
      <Label>{ahead.length > 0 ? strings.comingUp : strings.including}</Label>
      <Text size="small">{names.join(upright ? "\n" : " · ")}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({ block: { marginTop: GAP } });
