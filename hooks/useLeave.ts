import { type Href, useNavigation, useRouter } from "expo-router";

import { anchorFor } from "./anchorFor";

/** Goes back, or to `parent` when the screen was opened directly. A second tap does nothing. */
export function useLeave(parent: Href): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // The router would queue the step, and leave the screen focused for a second tap.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(parent, anchorFor(parent));
  };
}
