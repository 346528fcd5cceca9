import { type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { haptic } from "@/device/haptics";

const ACCENTED_VOWELS = ["á", "é", "í", "ó", "ú"];

export function AccentKeys({ onPress }: { onPress: (letter: string) => void }): ReactNode {
  return (
    <Box row gap={6}>
      {ACCENTED_VOWELS.map((letter) => (
        <Touchable
          key={letter}
          grow
          centred
          fill="page"
          accessibilityLanguage="es"
          onPress={() => {
            haptic("tap");
            onPress(letter);
          }}
          keepsFocus
          style={styles.key}
        >
          <Text size="heading" strong lang="es">
            {letter}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ key: { borderRadius: RADIUS.tile } });
