import type { ReactNode } from "react";

import { useLayout } from "@/contexts/LayoutContext";
import { useKeys } from "@/hooks/useKeys";
import type { ExerciseProps } from "@/types/exercise";

import { ActionCard } from "./ActionCard";
import { Button, ButtonRow } from "./Button";
import type { HeaderProps } from "./Header";
import { Screen } from "./Screen";

type Props = ExerciseProps &
  Pick<HeaderProps, "title" | "closeTo"> & {
    result: ReactNode;
    /** The quieter of the two ways on. */
    other?: { label: string; onPress: () => void };
    children: ReactNode;
  };

/** The end of a round: its result, what to take from it, and where to go next. */
export function Summary({
  title,
  closeTo,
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
