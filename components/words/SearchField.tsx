import { type ReactNode, useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { Box } from "@/components/ui/Box";
import { IconButton } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { LiveField } from "@/components/ui/LiveField";
import { Text } from "@/components/ui/Text";
import { GAP } from "@/constants/layout";
import { TYPE_SCALE } from "@/constants/typeScale";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useSearch } from "@/contexts/SearchContext";
import { LONGEST_QUERY } from "@/course/search";

const PADDING = 16;

export function SearchField({ onFocus }: { onFocus: () => void }): ReactNode {
  const { strings } = usePreferences();
  const { narrow, largeText, textScale } = useLayout();
  const { query, search } = useSearch();
  const field = useRef<TextInput>(null);
  const usualSize = narrow ? "body" : "title";
  const size = largeText ? "caption" : usualSize;
  const height = TYPE_SCALE[size].lineHeight * textScale + 2 * PADDING;

  function clear(): void {
    field.current?.clear();
    search("");
  }

  return (
    <Box gap={4} style={styles.frame}>
      <Box style={[styles.centring, { height }]}>
        <LiveField
          ref={field}
          role="searchbox"
          aria-label={strings.words.search}
          placeholder={strings.words.searchHint}
          size={size}
          maxLength={LONGEST_QUERY}
          enterKeyHint="search"
          onFocus={onFocus}
          onChangeText={search}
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
            onPress={clear}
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
  // Out of the flow, so that a new letter lays out nothing around it.
  field: {
    position: "absolute",
    width: "100%",
    height: "100%",
    paddingHorizontal: 50,
    paddingVertical: 0,
  },
  lens: { position: "absolute", left: 16, pointerEvents: "none" },
  clear: { position: "absolute", right: 6 },
});
