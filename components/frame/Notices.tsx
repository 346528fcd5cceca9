import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/ui/Box";
import { TextButton } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { GAP, GUTTER, MAXIMUM_WIDTH } from "@/constants/layout";
import { useChannel } from "@/contexts/AudioContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useSnapshot, useStore } from "@/contexts/ProgressContext";
import { announce } from "@/device/announce";

type Notice = { text: string; label: string; onPress: () => void };

function useNotice(): Notice | undefined {
  const { strings } = usePreferences();
  const store = useStore();
  const channel = useChannel();
  const fault = useSnapshot((snapshot) => snapshot.fault);
  const damaged = useSnapshot((snapshot) => snapshot.damaged);
  const failed = useSyncExternalStore(channel.subscribe, () => {
    const playback = channel.getPlayback();
    return playback?.state === "failed" && !playback.reportsFailure ? playback : undefined;
  });

  if (fault) return { text: strings.storage[fault], label: strings.retry, onPress: store.sync };
  if (failed)
    return {
      text: strings.audio.unavailable,
      label: strings.retry,
      onPress: () => channel.play(failed),
    };
  return damaged
    ? { text: strings.storage.damaged, label: strings.understood, onPress: store.dismissDamage }
    : undefined;
}

/** A fault gets a strip of its own under the screen, so that it covers nothing. */
export function Notices({ children }: { children: ReactNode }): ReactNode {
  const notice = useNotice();
  const insets = useSafeAreaInsets();
  const text = notice?.text;

  useEffect(() => {
    if (!text) return;
    // The keyboard would hide the strip.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    announce(text);
  }, [text]);

  return (
    <>
      <SafeAreaInsetsContext value={notice ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {notice && (
        <Box
          role="alert"
          fill="almostWash"
          style={{
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <Box row gap={GAP} style={styles.strip}>
            <Icon name="warning" tone="ink" size={20} />
            <Text size="small" style={styles.text}>
              {notice.text}
            </Text>
            <TextButton label={notice.label} tone="ink" onPress={notice.onPress} />
          </Box>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: "100%",
    maxWidth: MAXIMUM_WIDTH.column,
    alignSelf: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
