import synonyms from "@/assets/content/synonyms.json";
import adverbs from "@/assets/content/words/adverbs.json";
import animals from "@/assets/content/words/animals.json";
import clothing from "@/assets/content/words/clothing.json";
import colors from "@/assets/content/words/colors.json";
import connectors from "@/assets/content/words/connectors.json";
import dailyActivities from "@/assets/content/words/daily_activities.json";
import emotions from "@/assets/content/words/emotions.json";
import falseFriends from "@/assets/content/words/false_friends.json";
import family from "@/assets/content/words/family.json";
import food from "@/assets/content/words/food.json";
import greetings from "@/assets/content/words/greetings.json";
import health from "@/assets/content/words/health.json";
import home from "@/assets/content/words/home.json";
import idioms from "@/assets/content/words/idioms.json";
import leisure from "@/assets/content/words/leisure.json";
import nature from "@/assets/content/words/nature.json";
import numbers from "@/assets/content/words/numbers.json";
import places from "@/assets/content/words/places.json";
import prepositions from "@/assets/content/words/prepositions.json";
import pronunciation from "@/assets/content/words/pronunciation.json";
import questionWords from "@/assets/content/words/question_words.json";
import shopping from "@/assets/content/words/shopping.json";
import technology from "@/assets/content/words/technology.json";
import travel from "@/assets/content/words/travel.json";
import verbs from "@/assets/content/words/verbs.json";
import weather from "@/assets/content/words/weather.json";
import work from "@/assets/content/words/work.json";
import type { Vocabulary, Word } from "@/types/content";

const files = {
  greetings,
  family,
  food,
  colors,
  numbers,
  places,
  verbs,
  daily_activities: dailyActivities,
  weather,
  home,
  clothing,
  travel,
  work,
  health,
  connectors,
  idioms,
  prepositions,
  adverbs,
  question_words: questionWords,
  animals,
  nature,
  technology,
  emotions,
  shopping,
  false_friends: falseFriends,
  pronunciation,
  leisure,
};

const byCategory = Object.fromEntries(
  Object.entries(files).map(([categoryId, entries]) => [
    categoryId,
    entries.map((entry) => ({ ...entry, categoryId }) as Word),
  ])
);
const words = Object.values(byCategory).flat();

/** Over a megabyte, so the app reaches it only through contexts/VocabularyContext. */
export const VOCABULARY: Vocabulary = {
  words,
  byCategory,
  byId: Object.fromEntries(words.map((word) => [word.id, word])),
  synonyms,
};
