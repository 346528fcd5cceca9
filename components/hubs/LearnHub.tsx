import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Grid } from "@/components/ui/Grid";
import { Group } from "@/components/ui/Group";
import { PlaceRow, PlaceTile } from "@/components/ui/Places";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { SECTIONS, useSections } from "@/hooks/useSections";

import { ComingUp } from "./ComingUp";

export function LearnHub(): ReactNode {
  const { strings } = usePreferences();
  const { wide, roomy } = useLayout();
  const sections = useSections();
  const Entry = wide ? PlaceTile : PlaceRow;

  const entries = SECTIONS.map((section) => (
    <Entry key={section} place={section} detail={strings.sections[section]}>
      {roomy && <ComingUp section={section} />}
      <Box gap={4} style={styles.standing}>
        <ProgressBar fraction={sections[section].fraction} />
        <Text size="caption">{sections[section].detail}</Text>
      </Box>
    </Entry>
  ));

  return (
    <Screen title={strings.tabs.learn}>
      {wide ? (
        <Grid columns={roomy ? 2 : 3} fills={roomy}>
          {entries}
        </Grid>
      ) : (
        <Group>{entries}</Group>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  standing: { marginTop: "auto", paddingTop: 8 },
});
