import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { BestScore } from "@/components/ui/BestScore";
import { SplitGroup } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { TOPICS } from "@/course/grammar";
import { countRecorded } from "@/course/lookup";
import { useProgress } from "@/hooks/useProgress";

export function TopicList(): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  const router = useRouter();
  const records = useProgress("grammar");

  return (
    <Screen
      title={strings.places.grammar}
      backTo="/learn"
      aside={strings.doneOf(countRecorded(TOPICS, records), TOPICS.length)}
    >
      <SplitGroup>
        {TOPICS.map((topic) => (
          <Row
            key={topic.id}
            title={titleOf(topic)}
            detail={topic.summary[language]}
            emblem={<Text strong>{topic.order}</Text>}
            status={<BestScore best={records[topic.id]?.best} total={topic.questions.length} />}
            onPress={() => router.navigate(`/learn/grammar/${topic.id}`)}
          />
        ))}
      </SplitGroup>
    </Screen>
  );
}
