export { TopicList as default } from "@/components/grammar/TopicList";
