import condicional from "@/assets/content/guides/condicional.json";
import imperativo from "@/assets/content/guides/imperativo.json";
import perfecto from "@/assets/content/guides/perfecto.json";
import subjuntivo from "@/assets/content/guides/subjuntivo.json";
import type { Article } from "@/types/content";

export const GUIDES: Article[] = [condicional, perfecto, subjuntivo, imperativo];
