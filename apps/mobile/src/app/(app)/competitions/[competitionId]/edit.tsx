export { EditCompetitionScreen as default } from "@/features/competitions/form/EditCompetitionScreen";
