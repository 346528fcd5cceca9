export { PracticeHub as default } from "@/components/hubs/PracticeHub";
