import type { ReactNode } from "react";

import { type Place, PLACES } from "@/constants/places";

import { Icon } from "./Icon";

export type PlaceIconProps = { place: Place; size?: number };

export function PlaceIcon({ place, size }: PlaceIconProps): ReactNode {
  return <Icon name={PLACES[place].icon} size={size} />;
}
