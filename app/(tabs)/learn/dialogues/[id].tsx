import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { DIALOGUES } from "@/course/dialogues";
import { useLeave } from "@/hooks/useLeave";
import { useRouteItem } from "@/hooks/useRouteItem";

const DialoguePage = lazyScreen("DialoguePage");

export default function DialogueRoute(): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();
  const leave = useLeave("/learn/dialogues");
  const dialogue = useRouteItem(DIALOGUES);
  if (!dialogue) return <NotFound />;
  return (
    <DialoguePage
      key={dialogue.id}
      dialogue={dialogue}
      onRolePlay={() => router.navigate(`/role-play/${dialogue.id}`)}
      onFinish={leave}
      finishLabel={strings.finish}
    />
  );
}
