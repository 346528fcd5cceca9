import badges from "@/assets/content/badges.json";
import type { IconName } from "@/constants/icons";
import type { Badge } from "@/types/content";

export type EmblemBadge = Badge & { emblem: IconName };

export const BADGES = badges as EmblemBadge[];
