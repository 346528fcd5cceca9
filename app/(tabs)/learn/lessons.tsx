export { LessonList as default } from "@/components/lessons/LessonList";
