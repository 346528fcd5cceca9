import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { IconButton } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { LONGEST_QUERY, prepareSearch } from "@/course/search";

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  const { strings } = usePreferences();
  const { largeText } = useLayout();
  const { words } = useVocabulary();
  return (
    <Box gap={4} style={styles.frame}>
      <Box style={styles.centring}>
        <TextField
          role="searchbox"
          aria-label={strings.words.search}
          placeholder={strings.words.searchHint}
          size={largeText ? "caption" : "title"}
          value={query}
          maxLength={LONGEST_QUERY}
          enterKeyHint="search"
          onFocus={() => prepareSearch(words)}
          onChangeText={onChange}
          style={styles.field}
        />
        <Box style={styles.lens}>
          <Icon name="search" tone="muted" />
        </Box>
        {query !== "" && (
          <IconButton
            icon="close"
            label={strings.words.clearSearch}
            tone="muted"
            keepsFocus
            onPress={() => onChange("")}
            style={styles.clear}
          />
        )}
      </Box>
      {query.length >= LONGEST_QUERY && (
        <Text role="alert" size="caption" tone="muted">
          {strings.tooLong(LONGEST_QUERY)}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: GAP },
  centring: { justifyContent: "center" },
  field: { paddingHorizontal: 50 },
  lens: { position: "absolute", left: 16, pointerEvents: "none" },
  clear: { position: "absolute", right: 6 },
});
