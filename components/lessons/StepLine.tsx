import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Disc } from "@/components/ui/Disc";
import { Icon } from "@/components/ui/Icon";
import { progressRole } from "@/components/ui/ProgressBar";
import { STEP_EMBLEMS } from "@/constants/emblems";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { Lesson } from "@/types/content";

const STOP_SIZE = 34;

/** A stop on a line: ticked once passed, ringed while the learner stands at it. */
export function Stop({
  passed,
  current,
  children,
}: {
  passed: boolean;
  current: boolean;
  children: ReactNode;
}): ReactNode {
  if (passed) {
    return (
      <Disc size={STOP_SIZE} fill="accent">
        <Icon name="check" tone="onFill" size={18} />
      </Disc>
    );
  }
  return (
    <Disc
      size={STOP_SIZE}
      fill={current ? "accentWash" : "page"}
      outline={current ? "accent" : "track"}
    >
      {children}
    </Disc>
  );
}

export function StepLine({
  lesson: { steps },
  stepsDone,
}: {
  lesson: Lesson;
  stepsDone: number;
}): ReactNode {
  const { lessons } = usePreferences().strings;
  const names = steps.map(({ kind }) => lessons.steps[kind]).join(", ");
  return (
    <Box row {...progressRole(names, stepsDone / steps.length)}>
      {steps.map(({ kind }, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Box grow fill={index <= stepsDone ? "accent" : "track"} style={styles.track} />
          )}
          <Stop passed={index < stepsDone} current={index === stepsDone}>
            <Icon
              name={STEP_EMBLEMS[kind]}
              tone={index === stepsDone ? "accent" : "muted"}
              size={18}
            />
          </Stop>
        </Fragment>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ track: { height: 3 } });
