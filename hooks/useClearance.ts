import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/layout";

/** The space after scrolling content that lifts its end above the tab bar or the home bar. */
export function useClearance(): number {
  return useSafeAreaInsets().bottom + GUTTER;
}
