export { DuplicateCompetitionScreen as default } from "@/features/competitions/form/DuplicateCompetitionScreen";
