import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import type { Language } from "@/types/content";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { joinStyles } from "./joinStyles";
import { OPTION_LOOKS } from "./Option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { label: string; lang?: Language; detail?: string; on: boolean; onPress: () => void };

export function CheckTile({ label, lang, detail, on, onPress }: Props): ReactNode {
  const { roomy, tall } = useLayout();
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      accessibilityLanguage={lang}
      row
      {...OPTION_LOOKS[on ? "chosen" : "plain"]}
      onPress={onPress}
      style={joinStyles(styles, "tile", { grand: roomy && tall })}
    >
      <Box grow>
        <Text size={roomy ? "body" : "small"} lang={lang}>
          {label}
        </Text>
        {detail && <Text size="caption">{detail}</Text>}
      </Box>
      <Icon name={on ? "check" : "add"} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS.tile, padding: 9 },
  grand: { padding: 14 },
});
