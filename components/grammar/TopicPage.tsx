import type { ReactNode } from "react";

import { usePreferences } from "@/contexts/PreferencesContext";
import { useProgress } from "@/hooks/useProgress";
import type { GrammarTopic } from "@/types/content";

import { ArticlePage } from "./ArticlePage";

export function TopicPage({
  topic,
  onCheck,
}: {
  topic: GrammarTopic;
  onCheck: () => void;
}): ReactNode {
  const { strings } = usePreferences();
  const record = useProgress("grammar")[topic.id];
  return (
    <ArticlePage
      article={topic}
      backTo="/learn/grammar"
      aside={record && strings.bestOf(record.best, record.total)}
      action={{ label: strings.grammar.takeCheck(topic.questions.length), onPress: onCheck }}
    />
  );
}
