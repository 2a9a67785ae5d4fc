export { SettingsScreen as default } from "@/features/competition-settings/SettingsScreen";
