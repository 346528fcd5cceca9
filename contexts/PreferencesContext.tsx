import { useLocales } from "expo-localization";
import { createContext, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { type Palette, PALETTES } from "@/constants/palette";
import { ENGLISH, type Strings } from "@/constants/strings/english";
import { SPANISH } from "@/constants/strings/spanish";
import { applyLook } from "@/device/display";
import type { Language, Titled } from "@/types/content";
import type { Settings } from "@/types/progress";

import { useSnapshot } from "./ProgressContext";
import { useProvided } from "./useProvided";

type Preferences = {
  language: Language;
  strings: Strings;
  titleOf: (item: Titled) => string;
  dark: boolean;
  colours: Palette;
};

const PreferencesContext = createContext<Preferences | undefined>(undefined);

type Props = Partial<Pick<Settings, "uiLang" | "theme">> & { children: ReactNode };

/** Whatever is not chosen follows the device. */
export function PreferencesProvider({ uiLang, theme = "system", children }: Props): ReactNode {
  const deviceLanguage = useLocales()[0].languageCode === "es" ? "es" : "en";
  const deviceScheme = useColorScheme();
  const language = uiLang ?? deviceLanguage;
  const dark = (theme === "system" ? deviceScheme : theme) === "dark";
  const colours = dark ? PALETTES.dark : PALETTES.light;

  useEffect(
    () => applyLook({ theme, language, background: colours.page }),
    [theme, language, colours]
  );

  const preferences: Preferences = {
    language,
    strings: language === "es" ? SPANISH : ENGLISH,
    titleOf: (item) => (language === "es" ? item.titleEs : item.titleEn),
    dark,
    colours,
  };
  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function StoredPreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { uiLang, theme } = useSnapshot(({ progress }) => progress.settings);
  return (
    <PreferencesProvider uiLang={uiLang} theme={theme}>
      {children}
    </PreferencesProvider>
  );
}

export function usePreferences(): Preferences {
  return useProvided(PreferencesContext, "PreferencesProvider");
}
