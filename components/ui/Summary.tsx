import type { ReactNode } from "react";

import { useLayout } from "@/contexts/LayoutContext";
import { useKeys } from "@/hooks/useKeys";
import type { ExerciseProps } from "@/types/exercise";

import { ActionCard } from "./ActionCard";
import { Button, ButtonRow } from "./Button";
import { Screen, type ScreenProps } from "./Screen";

type Props = ExerciseProps &
  Pick<ScreenProps, "title" | "closeTo" | "stage"> & {
    result: ReactNode;
    /** The quieter of the two ways on. */
    other?: { label: string; onPress: () => void };
    children: ReactNode;
  };

/** The end of a round: its result, what to take from it, and where to go next. */
export function Summary({
  title,
  closeTo,
  stage = "tall",
  result,
  other,
  onFinish,
  finishLabel,
  children,
}: Props): ReactNode {
  const { wide } = useLayout();
  useKeys((key) => key === "Enter" && onFinish);
  return (
    <Screen
      title={title}
      closeTo={closeTo}
      stage={stage}
      phase="summary"
      companion={wide && result}
      footer={
        <ActionCard>
          <ButtonRow>
            {other && <Button look="onCard" {...other} />}
            <Button label={finishLabel} onPress={onFinish} />
          </ButtonRow>
        </ActionCard>
      }
    >
      {!wide && result}
      {children}
    </Screen>
  );
}
