import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BestScore } from "@/components/ui/BestScore";
import { Group, SplitGroup } from "@/components/ui/Group";
import { Sentence } from "@/components/ui/Marked";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { TOPICS } from "@/course/grammar";
import { countRecorded } from "@/course/lookup";
import { useProgress } from "@/hooks/useProgress";

export function TopicList(): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  const router = useRouter();
  const { roomy, upright } = useLayout();
  const records = useProgress("grammar");
  const Rows = upright ? Group : SplitGroup;

  return (
    <Screen
      title={strings.places.grammar}
      backTo="/learn"
      aside={strings.doneOf(countRecorded(TOPICS, records), TOPICS.length)}
    >
      <Rows>
        {TOPICS.map((topic) => (
          <Row
            key={topic.id}
            title={titleOf(topic)}
            detail={topic.summary[language]}
            emblem={<Text strong>{topic.order}</Text>}
            status={<BestScore best={records[topic.id]?.best} total={topic.questions.length} />}
            onPress={() => router.navigate(`/learn/grammar/${topic.id}`)}
          >
            {roomy && (
              <Sentence size="small" style={styles.example}>
                {topic.examples[0].es}
              </Sentence>
            )}
          </Row>
        ))}
      </Rows>
    </Screen>
  );
}

const styles = StyleSheet.create({ example: { marginTop: 4 } });
