import { useNavigation } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";

import { GUTTER } from "@/constants/layout";

import { Box } from "./Box";

type Props = { label: string; onClose: () => void; children: ReactNode };

export function Dialog({ label, onClose, children }: Props): ReactNode {
  const navigation = useNavigation();
  // A modal floats over every screen, so it must not outlast its own.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);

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
