import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useCurrentUser } from "@/features/auth/session";
import { EmptyState } from "@/ui/EmptyState";

export function NoInvitations(): ReactElement {
  const { username, email } = useCurrentUser();
  return (
    <EmptyState
      icon={Mail}
      title="No invitations"
      message={`To join a competition, ask its organiser to invite @${username} or ${email}.`}
    />
  );
}
