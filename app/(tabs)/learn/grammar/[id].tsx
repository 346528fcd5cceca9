import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { TOPICS } from "@/course/grammar";
import { useRouteItem } from "@/hooks/useRouteItem";

const TopicPage = lazyScreen("TopicPage");

export default function TopicRoute(): ReactNode {
  const router = useRouter();
  const topic = useRouteItem(TOPICS);
  if (!topic) return <NotFound />;
  return <TopicPage topic={topic} onCheck={() => router.navigate(`/check/${topic.id}`)} />;
}
