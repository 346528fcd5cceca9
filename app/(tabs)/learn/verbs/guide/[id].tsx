import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { GUIDES } from "@/course/guides";
import { useLeave } from "@/hooks/useLeave";
import { useProgress } from "@/hooks/useProgress";
import { useRouteItem } from "@/hooks/useRouteItem";

const Guide = lazyScreen("Guide");

export default function GuideRoute(): ReactNode {
  const { strings } = usePreferences();
  const leave = useLeave("/learn/verbs");
  const guide = useRouteItem(GUIDES);
  const read = useProgress("guides");
  if (!guide) return <NotFound />;
  return (
    <Guide
      guide={guide}
      onFinish={leave}
      finishLabel={read[guide.id] ? strings.done : strings.verbs.markRead}
    />
  );
}
