import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { IconButton } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Later } from "@/components/ui/Later";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useSearch } from "@/contexts/SearchContext";
import { LONGEST_QUERY } from "@/course/search";

type Props = { onFocus: () => void };

function Query({ onFocus }: Props): ReactNode {
  const { strings } = usePreferences();
  const { narrow, largeText } = useLayout();
  const size = narrow ? "body" : "title";
  const { query, setQuery } = useSearch();
  return (
    <TextField
      role="searchbox"
      aria-label={strings.words.search}
      placeholder={strings.words.searchHint}
      size={largeText ? "caption" : size}
      value={query}
      maxLength={LONGEST_QUERY}
      enterKeyHint="search"
      onFocus={onFocus}
      onChangeText={setQuery}
      style={styles.field}
    />
  );
}

function ClearButton(): ReactNode {
  const { strings } = usePreferences();
  const { query, setQuery } = useSearch();
  return (
    query !== "" && (
      <Later>
        <IconButton
          icon="close"
          label={strings.words.clearSearch}
          tone="muted"
          keepsFocus
          onPress={() => setQuery("")}
          style={styles.clear}
        />
      </Later>
    )
  );
}

function LimitNote(): ReactNode {
  const { strings } = usePreferences();
  return (
    useSearch().query.length >= LONGEST_QUERY && (
      <Text role="alert" size="caption" tone="muted">
        {strings.tooLong(LONGEST_QUERY)}
      </Text>
    )
  );
}

export function SearchField({ onFocus }: Props): ReactNode {
  return (
    <Box gap={4} style={styles.frame}>
      <Box style={styles.centring}>
        <Query onFocus={onFocus} />
        <Box style={styles.lens}>
          <Icon name="search" tone="muted" />
        </Box>
        <ClearButton />
      </Box>
      <LimitNote />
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
