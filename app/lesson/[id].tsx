import type { ReactNode } from "react";

import { NotFound } from "@/components/frame/NotFound";
import { LessonScreen } from "@/components/lessons/LessonScreen";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { LESSONS } from "@/course/lessons";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function LessonRoute(): ReactNode {
  const lesson = useRouteItem(LESSONS);
  if (!lesson) return <NotFound />;
  return (
    <VocabularyProvider>
      <LessonScreen key={lesson.id} lesson={lesson} />
    </VocabularyProvider>
  );
}
