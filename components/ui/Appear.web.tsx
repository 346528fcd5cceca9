import type { ReactNode } from "react";
import { View } from "react-native";

import type { AppearProps } from "./Appear";

/** The page's own keyframes run off the main thread, and need no library loaded first. */
export function Appear({ spring, ...props }: AppearProps): ReactNode {
  return <View dataSet={{ appear: spring ? "spring" : "fade" }} {...props} />;
}
