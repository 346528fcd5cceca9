import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

import type { Language } from "@/types/content";
import type { Settings } from "@/types/progress";

/** Phones scale text by themselves. */
export const BROWSER_TEXT_SCALE: number = 1;

export type Look = { theme: Settings["theme"]; background: string; language: Language };

/** Brings what the system draws (tab bar, keyboard, window) in line with the app. */
export function applyLook({ theme, background }: Look): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  void setBackgroundColorAsync(background);
}
