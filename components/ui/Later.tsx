import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

type Props = { width?: number; height?: number; children: ReactNode };

/** Draws its children a frame after the rest. Given a size, it holds their place meanwhile. */
export function Later({ width, height, children }: Props): ReactNode {
  const due = useDeferredValue(true, false);
  if (due) return children;
  return height !== undefined && <View style={{ width, height }} />;
}
