import type { ReactNode, RefObject } from "react";
import type { TextInput } from "react-native";

import { TextField, type TextFieldProps } from "./TextField";

export type LiveFieldProps = TextFieldProps & {
  ref: RefObject<TextInput | null>;
  onChangeText: (text: string) => void;
};

/** A field that holds its own text, so that typing never waits for a redraw. */
export function LiveField(props: LiveFieldProps): ReactNode {
  return <TextField {...props} />;
}
