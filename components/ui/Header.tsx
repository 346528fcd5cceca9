import type { Href } from "expo-router";
import { type ReactNode, useContext, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { StepContext } from "@/contexts/StepContext";
import { useLeave } from "@/hooks/useLeave";
import type { Language } from "@/types/content";

import { Box } from "./Box";
import { IconButton } from "./Button";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

export type HeaderProps = {
  title: string;
  lang?: Language;
  /** Where a page's arrow, or an exercise's cross, leads after a direct load. Tabs have neither. */
  backTo?: Href;
  closeTo?: Href;
  aside?: ReactNode;
  /** How far through a round the learner is, from 0 to 1. */
  progress?: number;
};

export function Header({ title, lang, backTo, closeTo, aside, progress }: HeaderProps): ReactNode {
  const { strings } = usePreferences();
  const { narrow, largeText } = useLayout();
  const tabSize = narrow ? "heading" : "display";
  const step = useContext(StepContext);
  const parent = step ? "/" : (closeTo ?? backTo);
  const leave = useLeave(parent ?? "/");
  const exit = step || closeTo ? "close" : "back";
  // The bar moves a frame after the answer's feedback.
  const fraction = useDeferredValue(progress);
  const note = typeof aside === "string" && (
    <Text size="small" tone="muted">
      {aside}
    </Text>
  );

  return (
    <Box>
      <Box row gap={4} style={styles.bar}>
        {parent && (
          <IconButton icon={exit} label={strings[exit]} onPress={leave} style={styles.exit} />
        )}
        <Box grow>
          {step && (
            <Text size="caption" tone="muted">
              {step}
            </Text>
          )}
          <Text role="heading" strong lang={lang} size={parent ? "body" : tabSize}>
            {title}
          </Text>
          {largeText && note}
        </Box>
        {note ? !largeText && note : aside}
      </Box>
      {fraction !== undefined && <ProgressBar fraction={fraction} label={strings.roundProgress} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingVertical: 4 },
  exit: { marginLeft: -10 },
});
