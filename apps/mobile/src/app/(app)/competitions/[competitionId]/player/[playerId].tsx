export { PlayerDetailScreen as default } from "@/features/player-detail/PlayerDetailScreen";
