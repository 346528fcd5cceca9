import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";

import { Box } from "@/components/ui/Box";
import { usePreferences } from "@/contexts/PreferencesContext";
import { offlineCopy } from "@/device/offlineCopy";
import { useAfterRest } from "@/hooks/useAfterRest";

import { prepareScreens } from "./lazyScreen";
import { Notices } from "./Notices";
import { RouteShield } from "./RouteShield";
import { ToastView } from "./ToastView";

/** What surrounds every screen: the stack, the status bar, notices and toasts. */
export function AppFrame(): ReactNode {
  const { dark, colours } = usePreferences();
  const base = dark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    hideSplash();
    offlineCopy.start();
  }, []);
  useAfterRest(prepareScreens);

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colours.page } }}>
      <StatusBar style={dark ? "light" : "dark"} />
      <Box grow fill="page">
        <Notices>
          {/* A swipe back from anywhere would take over the waveform and the flashcard. */}
          <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
        </Notices>
        <RouteShield />
        <ToastView />
      </Box>
    </ThemeProvider>
  );
}
