import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { NotFound } from "@/components/frame/NotFound";
import { TopicPage } from "@/components/grammar/TopicPage";
import { TOPICS } from "@/course/grammar";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function TopicRoute(): ReactNode {
  const router = useRouter();
  const topic = useRouteItem(TOPICS);
  if (!topic) return <NotFound />;
  return <TopicPage topic={topic} onCheck={() => router.navigate(`/check/${topic.id}`)} />;
}
