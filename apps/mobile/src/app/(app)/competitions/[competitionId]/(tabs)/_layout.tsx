export { CompetitionTabs as default } from "@/features/competitions/detail/CompetitionTabs";
