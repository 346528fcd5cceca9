import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { TOPICS } from "@/course/grammar";
import { useLeave } from "@/hooks/useLeave";
import { useRouteItem } from "@/hooks/useRouteItem";

const GrammarCheck = lazyScreen("GrammarCheck");

export default function CheckRoute(): ReactNode {
  const { strings } = usePreferences();
  const leave = useLeave("/learn/grammar");
  const topic = useRouteItem(TOPICS);
  if (!topic) return <NotFound />;
  return <GrammarCheck key={topic.id} topic={topic} onFinish={leave} finishLabel={strings.done} />;
}
