export { CompetitionsScreen as default } from "@/features/competitions/home/CompetitionsScreen";
