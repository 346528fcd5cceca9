import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { roundAt } from "@/course/typingRounds";
import { useLeave } from "@/hooks/useLeave";
import { useTypingChoice } from "@/hooks/useTypingChoice";

const Typing = lazyScreen("Typing");

export default function TypingRoute(): ReactNode {
  const { strings } = usePreferences();
  const leave = useLeave("/learn/verbs");
  const parameters = useLocalSearchParams();
  const [choice] = useTypingChoice();
  const round = roundAt(parameters, choice);
  if (!round) return <NotFound />;
  return (
    <Typing
      key={JSON.stringify(parameters)}
      {...round}
      onFinish={leave}
      finishLabel={strings.done}
    />
  );
}
