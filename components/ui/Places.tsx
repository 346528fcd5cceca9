import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GUTTER, RADIUS } from "@/constants/layout";
import { type Place, PLACES } from "@/constants/places";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { anchorFor } from "@/hooks/anchorFor";

import { joinStyles } from "./joinStyles";
import { PlaceIcon } from "./PlaceIcon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { place: Place; title?: string; detail: string; children?: ReactNode };

function useVisit(place: Place): () => void {
  const router = useRouter();
  const { address } = PLACES[place];
  return () => router.navigate(address, anchorFor(address));
}

export function PlaceRow({ place, ...row }: Props & { status?: ReactNode }): ReactNode {
  const { strings } = usePreferences();
  const visit = useVisit(place);
  return (
    <Row
      title={strings.places[place]}
      emblem={<PlaceIcon place={place} />}
      onPress={visit}
      {...row}
    />
  );
}

export function PlaceTile({ place, title, detail, children }: Props): ReactNode {
  const { strings } = usePreferences();
  const visit = useVisit(place);
  const { roomy } = useLayout();
  return (
    <Touchable
      fill="card"
      onPress={visit}
      style={joinStyles(styles, "tile", { roomy, middle: roomy && !children })}
    >
      <PlaceIcon place={place} size={roomy ? 40 : 28} />
      <Text size={roomy ? "title" : "body"} strong style={styles.title}>
        {title ?? strings.places[place]}
      </Text>
      <Text size={roomy ? "small" : "caption"} tone="muted">
        {detail}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.card, padding: 16 },
  roomy: { padding: GUTTER },
  middle: { justifyContent: "center" },
  title: { marginTop: 4 },
});
