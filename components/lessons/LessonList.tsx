import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactNode, useRef } from "react";

import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { LESSONS, lessonsOf, UNITS } from "@/course/lessons";
import { useClearance } from "@/hooks/useClearance";
import { useProgress } from "@/hooks/useProgress";
import { countDone, pendingLesson } from "@/rules/lessons";

import { LessonCard } from "./LessonCard";
import { LessonStop } from "./LessonStop";

const ROW_HEIGHT = 72;

export function LessonList(): ReactNode {
  const { strings, titleOf } = usePreferences();
  const { wide } = useLayout();
  const clearance = useClearance();
  const list = useRef<LegendListRef>(null);
  const records = useProgress("lessons");
  const current = pendingLesson(LESSONS, records);

  const overview = wide && (
    <>
      <LessonCard />
      <Group>
        {UNITS.map((unit) => {
          const line = lessonsOf(unit);
          return (
            <Row
              key={unit.id}
              title={titleOf(unit)}
              detail={`${unit.level} · ${strings.doneOf(countDone(line, records), line.length)}`}
              emblem={<Text strong>{unit.order}</Text>}
              onPress={() =>
                list.current?.scrollToIndex({ index: LESSONS.indexOf(line[0]), animated: false })
              }
            />
          );
        })}
      </Group>
    </>
  );

  return (
    <Screen
      title={strings.places.lessons}
      backTo="/learn"
      aside={strings.doneOf(countDone(LESSONS, records), LESSONS.length)}
      companion={overview}
      fixed
    >
      <LegendList
        ref={list}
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
        contentContainerStyle={{ paddingBottom: clearance }}
      />
    </Screen>
  );
}
