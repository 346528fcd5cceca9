import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { GAP } from "@/constants/layout";
import { useClearance } from "@/hooks/useClearance";

/** A part of a fixed Screen that scrolls by itself. */
export function ScrollingPane({ children }: { children: ReactNode }): ReactNode {
  const clearance = useClearance();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: GAP, paddingBottom: clearance }}
    >
      {children}
    </ScrollView>
  );
}
