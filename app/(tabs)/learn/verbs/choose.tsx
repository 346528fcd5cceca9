export { ChooseForms as default } from "@/components/verbs/ChooseForms";
