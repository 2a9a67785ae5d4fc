export { EnterResultScreen as default } from "@/features/result-entry/EnterResultScreen";
