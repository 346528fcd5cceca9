import type { ReactNode } from "react";

import { LessonCard } from "@/components/lessons/LessonCard";
import { Panes } from "@/components/ui/Grid";
import { Later } from "@/components/ui/Later";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/contexts/LayoutContext";
import { useClock } from "@/hooks/useProgress";

import { HomeTiles } from "./HomeTiles";
import { OfflineDownload } from "./OfflineDownload";
import { LevelLine, StreakPill } from "./Standing";
import { WordOfTheDay } from "./WordOfTheDay";

/** In Spain the afternoon begins with lunch, at two. */
function greeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 6 || hour >= 21) return "Buenas noches";
  return hour < 14 ? "Buenos días" : "Buenas tardes";
}

export function Home(): ReactNode {
  const { upright } = useLayout();
  return (
    <Screen title={useClock(greeting)} lang="es" aside={<StreakPill />}>
      <LevelLine />
      <Panes stacked={upright}>
        <LessonCard />
        <WordOfTheDay />
      </Panes>
      <OfflineDownload />
      <Later>
        <HomeTiles />
      </Later>
    </Screen>
  );
}
