import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/contexts/LayoutContext";

import { Appear } from "./Appear";
import { type BoxProps, Card } from "./Box";

/** The card that a screen is about. It springs in, and on a wide screen fills its pane. */
export function Hero({ style, ...props }: BoxProps): ReactNode {
  const filling = useLayout().wide && styles.filling;
  return (
    <Appear spring style={filling}>
      <Card centred style={[filling, style]} {...props} />
    </Appear>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
