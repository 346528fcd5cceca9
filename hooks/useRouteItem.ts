import { useLocalSearchParams } from "expo-router";

import { findById } from "@/course/lookup";

/** The item that the route's `id` names, if the course has it. */
export function useRouteItem<Item extends { id: string }>(items: Item[]): Item | undefined {
  return findById(items, useLocalSearchParams().id);
}
