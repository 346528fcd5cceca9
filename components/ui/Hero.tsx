import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Appear } from "./Appear";
import { type BoxProps, Card } from "./Box";

/** The card that a screen is about. It springs in, and takes whatever height is spare. */
export function Hero({ style, ...props }: BoxProps): ReactNode {
  return (
    <Appear spring style={styles.filling}>
      <Card centred style={[styles.filling, style]} {...props} />
    </Appear>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
