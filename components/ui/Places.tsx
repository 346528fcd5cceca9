import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/layout";
import { type Place, PLACES } from "@/constants/places";
import { usePreferences } from "@/contexts/PreferencesContext";

import { PlaceIcon } from "./PlaceIcon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = { place: Place; title?: string; detail: string; children?: ReactNode };

function useVisit(place: Place): () => void {
  const router = useRouter();
  // The anchor puts the Learn hub under a section that is opened from another tab.
  return () => router.navigate(PLACES[place].address, { withAnchor: true });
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
  return (
    <Touchable fill="card" onPress={visit} style={styles.tile}>
      <PlaceIcon place={place} size={28} />
      <Text strong style={styles.title}>
        {title ?? strings.places[place]}
      </Text>
      <Text size="caption" tone="muted">
        {detail}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.card, padding: 16 },
  title: { marginTop: 4 },
});
