import type { ReactNode } from "react";
import { View } from "react-native";

import type { AppearProps } from "./Appear";

/** The page's own keyframes run off the main thread, and need no library loaded first. */
export function Appear({ spring, waiting, ...props }: AppearProps): ReactNode {
  const keyframes = spring ? "spring" : "fade";
  return <View dataSet={{ appear: waiting ? "none" : keyframes }} {...props} />;
}
