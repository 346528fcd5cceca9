import { type ReactNode } from "react";
import { Modal } from "react-native";

import { useOnBlur } from "@/hooks/useOnBlur";

import { Box } from "./Box";
import { Middle } from "./Middle";

type Props = { label: string; onClose: () => void; children: ReactNode };

export function Dialog({ label, onClose, children }: Props): ReactNode {
  // A modal floats over every screen, so it must not outlast its own.
  useOnBlur(onClose);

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
