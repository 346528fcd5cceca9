import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { usePreferences } from "@/contexts/PreferencesContext";
import { EXERCISES } from "@/course/listening";
import { useLeave } from "@/hooks/useLeave";
import { useRouteItem } from "@/hooks/useRouteItem";

const Listening = lazyScreen("Listening");

export default function ListenRoute(): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();
  const leave = useLeave("/learn/listening");
  const exercise = useRouteItem(EXERCISES);
  if (!exercise) return <NotFound />;

  const next = EXERCISES.at(EXERCISES.indexOf(exercise) + 1);
  return (
    <Listening
      key={exercise.id}
      exercise={exercise}
      onFinish={next ? () => router.replace(`/listen/${next.id}`) : leave}
      finishLabel={next ? strings.listening.nextExercise : strings.done}
    />
  );
}
