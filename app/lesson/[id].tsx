import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { LESSONS } from "@/course/lessons";
import { useRouteItem } from "@/hooks/useRouteItem";

const LessonScreen = lazyScreen("LessonScreen");

export default function LessonRoute(): ReactNode {
  const lesson = useRouteItem(LESSONS);
  if (!lesson) return <NotFound />;
  return (
    <VocabularyProvider>
      <LessonScreen key={lesson.id} lesson={lesson} />
    </VocabularyProvider>
  );
}
