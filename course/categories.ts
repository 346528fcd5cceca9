import categories from "@/assets/content/categories.json";
import type { Category, Language } from "@/types/content";

export const CATEGORIES: Category[] = categories;

export function categoryName({ nameEs, nameEn }: Category, language: Language): string {
  return language === "es" ? nameEs : nameEn;
}
