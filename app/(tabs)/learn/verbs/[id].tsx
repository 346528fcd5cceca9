import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { TENSES } from "@/constants/conjugation";
import { VERBS } from "@/course/verbs";
import { useRouteItem } from "@/hooks/useRouteItem";

const VerbPage = lazyScreen("VerbPage");

export default function VerbRoute(): ReactNode {
  const { tense } = useLocalSearchParams();
  const verb = useRouteItem(VERBS);
  if (!verb) return <NotFound />;
  return <VerbPage verb={verb} tense={TENSES.find((name) => name === tense) ?? "presente"} />;
}
