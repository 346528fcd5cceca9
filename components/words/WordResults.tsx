import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Message } from "@/components/ui/Message";
import { ScrollingPane } from "@/components/ui/ScrollingPane";
import { GUTTER } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useSearch } from "@/contexts/SearchContext";
import type { Word } from "@/types/content";

import { WordDetail } from "./WordDetail";
import { WordList } from "./WordList";

/** The listed words, and on a wide screen the chosen one beside them. */
export function WordResults({ opened }: { opened?: Word }): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();
  const { wide } = useLayout();
  const { words } = useSearch();
  const [picked, setPicked] = useState(opened);
  const shown = picked && words.includes(picked) ? picked : words[0];
  const open = wide ? setPicked : ({ id }: Word) => router.navigate(`/learn/vocabulary/word/${id}`);

  if (words.length === 0) {
    return (
      <ScrollingPane>
        <Message icon="searchOff" {...strings.words.noMatch} />
      </ScrollingPane>
    );
  }
  return (
    <Box grow gap={GUTTER} style={styles.panes}>
      <Box grow>
        <WordList selected={wide ? shown : undefined} onOpen={open} />
      </Box>
      {wide && (
        <Box grow>
          <ScrollingPane>
            <WordDetail word={shown} />
          </ScrollingPane>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ panes: { flexDirection: "row" } });
