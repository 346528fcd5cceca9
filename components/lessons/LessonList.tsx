import { LegendList } from "@legendapp/list/react-native";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/ui/Screen";
import { GUTTER } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { LESSONS } from "@/course/lessons";
import { useLayout } from "@/hooks/useLayout";
import { useProgress } from "@/hooks/useProgress";
import { countDone, pendingLesson } from "@/rules/lessons";

import { LessonCard } from "./LessonCard";
import { LessonStop } from "./LessonStop";

const ROW_HEIGHT = 72;

export function LessonList(): ReactNode {
  const { strings } = usePreferences();
  const { wide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const records = useProgress("lessons");
  const current = pendingLesson(LESSONS, records);

  return (
    <Screen
      title={strings.places.lessons}
      backTo="/learn"
      aside={strings.doneOf(countDone(LESSONS, records), LESSONS.length)}
      companion={wide && <LessonCard />}
      fixed
    >
      <LegendList
        data={LESSONS}
        extraData={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LessonStop lesson={item} current={item === current} records={records} />
        )}
        estimatedItemSize={ROW_HEIGHT}
        // The stop before it shows that the line comes from somewhere.
        initialScrollIndex={current ? Math.max(0, LESSONS.indexOf(current) - 1) : 0}
        recycleItems
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
      />
    </Screen>
  );
}
