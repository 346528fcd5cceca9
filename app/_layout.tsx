import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { useFonts } from "expo-font";
import type { ErrorBoundaryProps } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppFrame } from "@/components/frame/AppFrame";
import { Crash, OpenElsewhere, Standalone } from "@/components/frame/Standalone";
import { FONTS } from "@/constants/typeScale";
import { AudioProvider } from "@/contexts/AudioContext";
import { LayoutProvider } from "@/contexts/LayoutContext";
import { StoredPreferencesProvider } from "@/contexts/PreferencesContext";
import { ProgressProvider } from "@/contexts/ProgressContext";
import { ToastProvider } from "@/contexts/ToastContext";
import { deviceSpeaker } from "@/device/deviceSpeaker";
import { deviceStorage } from "@/device/deviceStorage";

void preventAutoHideAsync();

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <Standalone>
      <Crash {...props} />
    </Standalone>
  );
}

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: SourceSerif4_400Regular,
    [FONTS.semibold]: SourceSerif4_600SemiBold,
    [FONTS.italic]: SourceSerif4_400Regular_Italic,
  });
  // A browser redraws text when its font arrives; a phone has to wait for it.
  const canDraw = process.env.EXPO_OS === "web" || fontsLoaded || fontError !== null;

  return (
    <ProgressProvider
      storage={deviceStorage}
      whileWaiting={
        <Standalone>
          <OpenElsewhere />
        </Standalone>
      }
    >
      <StoredPreferencesProvider>
        <AudioProvider speaker={deviceSpeaker}>
          <ToastProvider>
            <LayoutProvider>{canDraw && <AppFrame />}</LayoutProvider>
          </ToastProvider>
        </AudioProvider>
      </StoredPreferencesProvider>
    </ProgressProvider>
  );
}
