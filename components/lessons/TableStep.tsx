import { upperFirst } from "es-toolkit/string/upperFirst";
import type { ReactNode } from "react";

import { ActionCard } from "@/components/ui/ActionCard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { VerbHeading, VerbTable } from "@/components/verbs/VerbTable";
import { TENSE_NAMES } from "@/constants/conjugation";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useKeys } from "@/hooks/useKeys";
import type { Tense, Verb } from "@/types/content";

export function TableStep({
  verb,
  tense,
  onPractise,
}: {
  verb: Verb;
  tense: Tense;
  onPractise: () => void;
}): ReactNode {
  const { strings } = usePreferences();
  const { sideways } = useLayout();
  useKeys((key) => key === "Enter" && onPractise);
  return (
    <Screen
      title={upperFirst(TENSE_NAMES[tense])}
      column={!sideways}
      lang="es"
      phase="table"
      footer={
        <ActionCard>
          <Button label={strings.verbs.practiseTyping} onPress={onPractise} />
        </ActionCard>
      }
    >
      <VerbHeading verb={verb} />
      <VerbTable verb={verb} tense={tense} split={sideways} />
    </Screen>
  );
}
