import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { DIALOGUES } from "@/course/dialogues";
import { useLeave } from "@/hooks/useLeave";
import { useRouteItem } from "@/hooks/useRouteItem";

const RolePlay = lazyScreen("RolePlay");

export default function RolePlayRoute(): ReactNode {
  const { strings } = usePreferences();
  const leave = useLeave("/learn/dialogues");
  const dialogue = useRouteItem(DIALOGUES);
  if (!dialogue) return <NotFound />;
  return (
    <RolePlay key={dialogue.id} dialogue={dialogue} onFinish={leave} finishLabel={strings.done} />
  );
}
