import conditions from "@/assets/content/grammar/conditions.json";
import impersonalSe from "@/assets/content/grammar/impersonal_se.json";
import indicativeSubjunctive from "@/assets/content/grammar/indicative_subjunctive.json";
import objectPronouns from "@/assets/content/grammar/object_pronouns.json";
import pastTenses from "@/assets/content/grammar/past_tenses.json";
import periphrases from "@/assets/content/grammar/periphrases.json";
import pluperfect from "@/assets/content/grammar/pluperfect.json";
import porPara from "@/assets/content/grammar/por_para.json";
import relativeClauses from "@/assets/content/grammar/relative_clauses.json";
import reportedSpeech from "@/assets/content/grammar/reported_speech.json";
import serEstar from "@/assets/content/grammar/ser_estar.json";
import type { GrammarTopic } from "@/types/content";

export const TOPICS: GrammarTopic[] = [
  serEstar,
  porPara,
  pastTenses,
  pluperfect,
  objectPronouns,
  impersonalSe,
  periphrases,
  indicativeSubjunctive,
  relativeClauses,
  reportedSpeech,
  conditions,
];
