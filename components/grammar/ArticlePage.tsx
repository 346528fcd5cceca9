import type { Href } from "expo-router";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Panes } from "@/components/ui/Grid";
import { Later } from "@/components/ui/Later";
import { Markdown } from "@/components/ui/Markdown";
import { Example } from "@/components/ui/Marked";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { Article } from "@/types/content";

type Props = {
  article: Article;
  backTo: Href;
  aside?: string;
  action: { label: string; onPress: () => void };
};

/** A grammar topic or a tense guide: the explanation, the examples, and what to do having read them. */
export function ArticlePage({ article, action, ...header }: Props): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  return (
    <Screen title={titleOf(article)} {...header}>
      <Text size="heading" italic tone="muted">
        {article.summary[language]}
      </Text>
      <Panes>
        <Card>
          <Markdown lines={article.bodyMd[language]} />
        </Card>
        <Later>
          <Card gap={14}>
            <Text role="heading" aria-level={2} size="title" strong>
              {strings.examples}
            </Text>
            {article.examples.map((example) => (
              <Example key={example.es} example={example} />
            ))}
          </Card>
          <Button {...action} />
        </Later>
      </Panes>
    </Screen>
  );
}
