import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { offlineCopy } from "@/device/offlineCopy";

const ENDINGS = {
  ready: { name: "correct", tone: "correct" },
  failed: { name: "warning", tone: "almost" },
} as const;

/** Shown on the web during the first visit, while the course is saved for use without a network. */
export function OfflineDownload(): ReactNode {
  const { offline, percent } = usePreferences().strings;
  const state = useSyncExternalStore(offlineCopy.subscribe, offlineCopy.getState);
  if (state === undefined) return null;

  const saving = typeof state === "number";
  return (
    <Card row style={styles.card}>
      {saving ? <Icon name="download" /> : <Icon {...ENDINGS[state]} />}
      <Box grow gap={4}>
        <Text size="small">
          {saving ? `${offline.saving} · ${percent(state)}` : offline[state]}
        </Text>
        {saving && <ProgressBar fraction={state / 100} label={offline.saving} />}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 56, paddingVertical: 10 } });
