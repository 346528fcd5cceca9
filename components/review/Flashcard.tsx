import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Box, Card, Hairline } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { Example } from "@/components/ui/Marked";
import { Text } from "@/components/ui/Text";
import { Headword, WordKind } from "@/components/words/WordEntry";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";
import { meaningOf, withArticle } from "@/rules/words";
import type { Word } from "@/types/content";

const FLIP = { duration: 300 };
const SWIPE_DISTANCE = 50;
const DEGREES_PER_POINT = 0.5;

type FaceProps = {
  angle: SharedValue<number>;
  back?: boolean;
  visible: boolean;
  children: ReactNode;
};

function Face({ angle, back, visible, children }: FaceProps): ReactNode {
  const { sideways } = useLayout();
  const turned = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get() + (back ? 180 : 0)}deg` }],
  }));
  return (
    <Animated.View aria-hidden={!visible} style={[joinStyles(styles, "face", { back }), turned]}>
      <Card
        centred
        gap={sideways ? 4 : GAP}
        style={joinStyles(styles, "card", { lowCard: sideways })}
      >
        {children}
      </Card>
    </Animated.View>
  );
}

export function Flashcard({
  word,
  flipped,
  onFlip,
}: {
  word: Word;
  flipped: boolean;
  onFlip: () => void;
}): ReactNode {
  const { strings, language } = usePreferences();
  const { roomy, sideways, keyboard } = useLayout();
  const meaning = meaningOf(word, language);
  const angle = useSharedValue(0);
  const rest = flipped ? 180 : 0;

  useEffect(() => {
    // A swipe carries on the way it began; a tap turns the card forwards.
    const turns = Math.round((angle.get() - rest) / 360);
    angle.set(withTiming(rest + 360 * turns, FLIP));
    if (rest > 0) announce(meaning);
  }, [angle, rest, meaning]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .onChange(({ translationX }) => angle.set(rest + translationX * DEGREES_PER_POINT))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onFlip);
      else angle.set(withTiming(rest, FLIP));
    });
  const tap = Gesture.Tap().onEnd(() => scheduleOnRN(onFlip));

  return (
    <GestureHandlerRootView style={joinStyles(styles, "frame", { sideways })}>
      <GestureDetector gesture={Gesture.Race(swipe, tap)} touchAction="pan-y">
        <Animated.View style={styles.faces}>
          <Face angle={angle} visible={!flipped}>
            <Box centred>
              <Headword word={word} centred />
              <WordKind word={word} />
            </Box>
            <Text size="caption" tone="muted" centred>
              {keyboard ? strings.review.flipKeyHint : strings.review.flipHint}
            </Text>
          </Face>
          <Face angle={angle} back visible={flipped}>
            <Text size={roomy ? "heading" : "body"} tone="muted" lang="es">
              {withArticle(word)}
            </Text>
            <Text size={language === "es" && !roomy ? "title" : "display"} strong centred>
              {meaning}
            </Text>
            <Hairline />
            <Example example={word.examples[0]} centred />
          </Face>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, marginTop: 8 },
  sideways: { flexBasis: 0, marginTop: 0 },
  faces: { flexGrow: 1, flexDirection: "row" },
  face: { width: "100%", backfaceVisibility: "hidden" },
  // Laid over the front while staying in the flow, so the card is as tall as its taller face.
  back: { marginLeft: "-100%" },
  card: { flexGrow: 1 },
  lowCard: { paddingVertical: 8 },
});
