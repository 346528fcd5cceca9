export { VerbList as default } from "@/components/verbs/VerbList";
