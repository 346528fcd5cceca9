export { ListeningList as default } from "@/components/listening/ListeningList";
