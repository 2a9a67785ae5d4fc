export { CreateCompetitionScreen as default } from "@/features/competitions/form/CreateCompetitionScreen";
