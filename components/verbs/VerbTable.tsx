import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SoundHint } from "@/components/audio/SoundHint";
import { Box } from "@/components/ui/Box";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Group, SplitGroup } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { joinStyles } from "@/components/ui/joinStyles";
import { Explanation, Sentence } from "@/components/ui/Marked";
import { Span, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { PERSON_LABELS } from "@/constants/conjugation";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { cellsOf, glossOf } from "@/course/verbs";
import { usePlaylist } from "@/hooks/usePlaylist";
import type { Tense, Verb } from "@/types/content";

export function VerbHeading({ verb }: { verb: Verb }): ReactNode {
  const { strings, language } = usePreferences();
  const { sideways } = useLayout();
  return (
    <Box wrap={sideways} gap={sideways ? GAP : 0}>
      <Text role="heading" aria-level={2} size={sideways ? "display" : "hero"} strong lang="es">
        {verb.infinitive}
      </Text>
      <Text tone="muted">
        {glossOf(verb, language)} · <Span italic>{strings.verbs.kinds[verb.kind]}</Span>
      </Text>
    </Box>
  );
}

type Props = {
  verb: Verb;
  tense: Tense;
  /** Sets the plural beside the singular. */
  split?: boolean;
  /** Stands beside Play all. */
  action?: ReactNode;
};

export function VerbTable({ verb, tense, split, action }: Props): ReactNode {
  const Rows = split ? SplitGroup : Group;
  const { strings, language } = usePreferences();
  const { narrow, largeText } = useLayout();
  const cells = cellsOf({ verbIds: [verb.id], tenses: [tense] });
  const playlist = usePlaylist(cells.map(clipOf.cell));

  return (
    <>
      <Rows>
        {cells.map(({ id, person, form, irregularPart }, index) => {
          const speaking = playlist.current === index;
          return (
            <Touchable
              key={id}
              row
              gap={8}
              accessibilityLanguage="es"
              outline={speaking ? "accent" : "card"}
              onPress={() => playlist.playOne(index)}
              style={joinStyles(styles, "row", { low: split })}
            >
              <Box grow wrap={!largeText}>
                <Text
                  size={narrow ? "caption" : "small"}
                  tone="muted"
                  lang="es"
                  style={styles.person}
                >
                  {PERSON_LABELS[person]}
                </Text>
                <Sentence size="heading">
                  {irregularPart ? form.replace(irregularPart, "[$&]") : form}
                </Sentence>
              </Box>
              <Icon name={speaking ? "speaking" : "speaker"} tone={speaking ? "accent" : "muted"} />
            </Touchable>
          );
        })}
      </Rows>
      <Explanation style={styles.pattern}>{verb.patterns[tense][language]}</Explanation>
      <ButtonRow>
        <Button
          look="onPage"
          label={playlist.running ? strings.audio.pause : strings.audio.playAll}
          onPress={playlist.toggleAll}
        />
        {action}
      </ButtonRow>
      <SoundHint />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, borderLeftWidth: 4, paddingLeft: 12, paddingRight: 16, paddingVertical: 6 },
  low: { minHeight: 48 },
  person: { minWidth: "46%", paddingRight: 8 },
  pattern: { paddingHorizontal: 4 },
});
