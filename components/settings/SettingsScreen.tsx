import type { ReactNode } from "react";

import { SpeedPicker } from "@/components/audio/SpeedPicker";
import { Box, Card } from "@/components/ui/Box";
import { Panes } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Group";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useProgress } from "@/hooks/useProgress";
import type { Settings } from "@/types/progress";

import { About } from "./About";
import { Reset } from "./Reset";

const LANGUAGE_NAMES = { en: "English", es: "Español" };

export function SettingsScreen(): ReactNode {
  const { strings, language } = usePreferences();
  const { settings } = strings;
  const { upright } = useLayout();
  const store = useStore();
  const { theme, defaultSpeed } = useProgress("settings");
  const change = (part: Partial<Settings>): void => store.update(() => ({ settings: part }));

  return (
    <Screen title={strings.tabs.settings}>
      <Panes stacked={upright}>
        <>
          <Section label={settings.preferences}>
            <Card gap={18}>
              <Box gap={6}>
                <Text>{settings.language}</Text>
                <Segments
                  label={settings.language}
                  values={["en", "es"]}
                  selected={language}
                  nameOf={(value) => LANGUAGE_NAMES[value]}
                  langOf={(value) => value}
                  onSelect={(uiLang) => change({ uiLang })}
                />
              </Box>
              <Box gap={6}>
                <Text>{settings.theme}</Text>
                <Segments
                  label={settings.theme}
                  values={["system", "light", "dark"]}
                  selected={theme}
                  nameOf={(value) => settings.themes[value]}
                  onSelect={(value) => change({ theme: value })}
                />
              </Box>
              <Box gap={6}>
                <Text>{settings.speed}</Text>
                <SpeedPicker
                  label={settings.speed}
                  speed={defaultSpeed}
                  onSelect={(value) => change({ defaultSpeed: value })}
                />
              </Box>
            </Card>
          </Section>
          <Reset />
        </>
        <About />
      </Panes>
    </Screen>
  );
}
