export { LearnHub as default } from "@/components/hubs/LearnHub";
