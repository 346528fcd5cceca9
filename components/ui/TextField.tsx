import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { RADIUS } from "@/constants/layout";
import type { TextSize } from "@/constants/typeScale";
import { usePreferences } from "@/contexts/PreferencesContext";

import { paintsOf } from "./sheetStyles";
import { typeStyle } from "./Text";

export type TextFieldProps = TextInputProps & { size: TextSize; ref?: Ref<TextInput> };

/** A field that leaves spelling to the learner: no capitals, corrections or suggestions. */
export function TextField({ size, style, ...props }: TextFieldProps): ReactNode {
  const { colours } = usePreferences();
  const { tones, fills, focusRings } = paintsOf(colours);
  // A line height pushes the text of an iOS field off centre.
  const { fontFamily, fontSize } = typeStyle(size);
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      disableFullscreenUI
      maxFontSizeMultiplier={1.5}
      placeholderTextColor={colours.muted}
      // Android paints the selection in this colour as it is; iOS thins it and tints the cursor.
      selectionColor={process.env.EXPO_OS === "android" ? colours.accentWash : colours.accent}
      cursorColor={colours.accent}
      selectionHandleColor={colours.accent}
      style={[
        { fontFamily, fontSize },
        styles.field,
        tones.ink,
        fills.card,
        focusRings.accent,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.card, paddingHorizontal: 16, paddingVertical: 15 },
});
