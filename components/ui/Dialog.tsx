import { useNavigation } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Modal } from "react-native";

import { Box } from "./Box";
import { Middle } from "./Middle";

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
        <Middle>{children}</Middle>
      </Box>
    </Modal>
  );
}
