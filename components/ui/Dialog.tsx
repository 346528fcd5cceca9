import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";

import { GUTTER } from "@/constants/layout";

import { Box } from "./Box";

type Props = { label: string; onClose: () => void; children: ReactNode };

export function Dialog({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <Box grow fill="scrim">
        <ScrollView contentContainerStyle={styles.middle}>{children}</ScrollView>
      </Box>
    </Modal>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    padding: GUTTER,
  },
});
