import type { AndroidSymbol, SFSymbol } from "expo-symbols";

import type { IconName } from "./icons";

type Destination = { address: string; icon: IconName; symbol: SFSymbol };

/** Everywhere that a tile or a hub row leads. `symbol` stands in for the icon on iOS. */
export const PLACES = {
  lessons: { address: "/learn/lessons", icon: "route", symbol: "tram" },
  vocabulary: { address: "/learn/vocabulary", icon: "dictionary", symbol: "character.book.closed" },
  grammar: { address: "/learn/grammar", icon: "grammar", symbol: "list.bullet.indent" },
  verbs: { address: "/learn/verbs", icon: "table", symbol: "tablecells" },
  dialogues: {
    address: "/learn/dialogues",
    icon: "dialogue",
    symbol: "bubble.left.and.bubble.right",
  },
  listening: { address: "/learn/listening", icon: "headphones", symbol: "headphones" },
  typing: { address: "/typing", icon: "keyboard", symbol: "keyboard" },
  review: { address: "/review", icon: "cards", symbol: "rectangle.on.rectangle.angled" },
  quick: { address: "/quiz/quick", icon: "bolt", symbol: "bolt" },
  daily: { address: "/quiz/daily", icon: "today", symbol: "calendar" },
  smart: { address: "/quiz/smart", icon: "mind", symbol: "brain.head.profile" },
  match: { address: "/game/match", icon: "pairs", symbol: "square.on.square" },
  speed: { address: "/game/speed", icon: "timer", symbol: "stopwatch" },
  shootout: { address: "/game/shootout", icon: "target", symbol: "target" },
  builder: { address: "/game/builder", icon: "spelling", symbol: "textformat.abc" },
} satisfies Record<string, Destination>;

export type Place = keyof typeof PLACES;

type Tab = {
  route: string;
  title: "home" | "learn" | "practice" | "progress" | "settings";
  icon: IconName;
  selectedIcon: IconName;
  symbol: SFSymbol;
  material: AndroidSymbol;
};

export const TABS: Tab[] = [
  {
    route: "index",
    title: "home",
    icon: "home",
    selectedIcon: "homeFilled",
    symbol: "house",
    material: "home",
  },
  {
    route: "learn",
    title: "learn",
    icon: "book",
    selectedIcon: "bookFilled",
    symbol: "book",
    material: "menu_book",
  },
  {
    route: "practice",
    title: "practice",
    icon: "cards",
    selectedIcon: "cardsFilled",
    symbol: "rectangle.stack",
    material: "style",
  },
  {
    route: "progress",
    title: "progress",
    icon: "chart",
    selectedIcon: "chart",
    symbol: "chart.bar",
    material: "bar_chart",
  },
  {
    route: "settings",
    title: "settings",
    icon: "settings",
    selectedIcon: "settingsFilled",
    symbol: "gearshape",
    material: "settings",
  },
];
