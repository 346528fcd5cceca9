import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Appear } from "@/components/ui/Appear";
import { Box } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { useShownToast } from "@/contexts/ToastContext";
import { announce } from "@/device/announce";

const CLOSE_BUTTON_WIDTH = 52;

export function ToastView(): ReactNode {
  const toast = useShownToast();
  const { wide, short } = useLayout();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) announce(toast.text);
  }, [toast]);

  return (
    toast && (
      <Appear
        key={toast.text}
        spring
        style={[styles.anchor, wide && styles.centred, { top: top + (short ? 4 : 14) }]}
      >
        <Box row gap={8} fill="ink" style={styles.toast}>
          <Icon name={toast.icon} tone="page" size={22} />
          <Text size="small" strong tone="page">
            {toast.text}
          </Text>
        </Box>
      </Appear>
    )
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: CLOSE_BUTTON_WIDTH,
    right: 8,
    pointerEvents: "none",
  },
  centred: { right: CLOSE_BUTTON_WIDTH, alignItems: "center" },
  toast: {
    maxWidth: "100%",
    borderRadius: RADIUS.sheet,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
