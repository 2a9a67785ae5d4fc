import CirclePause from "lucide-react-native/icons/circle-pause";
import CirclePlay from "lucide-react-native/icons/circle-play";
import LogOut from "lucide-react-native/icons/log-out";
import MailX from "lucide-react-native/icons/mail-x";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ListRowProps } from "@/ui/ListRow";
import type { PlayerAction } from "./playerActions";

export const ACTION_ROWS: Record<PlayerAction, ListRowProps> = {
  invite: {
    icon: Send,
    title: "Invite their account",
    subtitle: "They keep their rating and matches.",
  },
  revoke: { icon: MailX, title: "Revoke invitation" },
  rename: { icon: Pencil, title: "Rename" },
  promote: {
    icon: ShieldCheck,
    title: "Promote to admin",
    subtitle: "Can manage results and players.",
  },
  demote: { icon: ShieldOff, title: "Demote to member" },
  stepDown: { icon: ShieldOff, title: "Step down as admin" },
  deactivate: {
    icon: CirclePause,
    title: "Deactivate",
    subtitle: "Off the leaderboard. Matches stay.",
  },
  reactivate: { icon: CirclePlay, title: "Reactivate", subtitle: "Back on the leaderboard." },
  remove: { icon: UserMinus, title: "Remove from competition", isDestructive: true },
  leave: { icon: LogOut, title: "Leave competition", isDestructive: true },
};
