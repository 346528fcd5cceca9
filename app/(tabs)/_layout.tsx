export { Tabs as default } from "@/components/frame/Tabs";
