import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";

import { PLACES } from "@/constants/places";
import { usePreferences } from "@/contexts/PreferencesContext";

import type { PlaceIconProps } from "./PlaceIcon";

export function PlaceIcon({ place, size = 24 }: PlaceIconProps): ReactNode {
  const { colours } = usePreferences();
  return (
    <SymbolView name={PLACES[place].symbol} size={size} tintColor={colours.accent} aria-hidden />
  );
}
