export { CancelDeletionScreen as default } from "@/features/account/CancelDeletionScreen";
