import type { ReactNode } from "react";

import { usePreferences } from "@/contexts/PreferencesContext";

import { ActionCard } from "./ActionCard";
import { Button, ButtonRow } from "./Button";

type Props = {
  first: boolean;
  onPrevious: () => void;
  next: { label: string; onPress: () => void; disabled?: boolean };
};

/** The action card of an exercise that can be leafed through both ways. */
export function Pager({ first, onPrevious, next }: Props): ReactNode {
  const { strings } = usePreferences();
  return (
    <ActionCard>
      <ButtonRow>
        <Button look="onCard" label={strings.previous} disabled={first} onPress={onPrevious} />
        <Button {...next} />
      </ButtonRow>
    </ActionCard>
  );
}
