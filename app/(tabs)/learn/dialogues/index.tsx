export { DialogueList as default } from "@/components/dialogues/DialogueList";
