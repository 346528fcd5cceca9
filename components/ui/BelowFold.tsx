import type { ReactNode } from "react";
import { View } from "react-native";

import { Later } from "./Later";

/** A block that a phone has to scroll to. A browser neither lays it out nor paints it until then. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return (
    <Later>
      <View dataSet={{ belowFold: "" }}>{children}</View>
    </Later>
  );
}
