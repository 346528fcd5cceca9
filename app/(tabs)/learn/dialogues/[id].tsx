import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { DialoguePage } from "@/components/dialogues/DialoguePage";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { DIALOGUES } from "@/course/dialogues";
import { useLeave } from "@/hooks/useLeave";
import { useRouteItem } from "@/hooks/useRouteItem";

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
