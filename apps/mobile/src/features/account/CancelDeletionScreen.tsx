import { LIMITS } from "@laurel/core";
import { useMutation } from "@tanstack/react-query";
import { addDays } from "date-fns/addDays";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { cancelDeletionMutation } from "@/api/generated/@tanstack/react-query.gen";
import { signOut, updateSessionUser, useSessionStore } from "@/features/auth/session";
import { formatShortDate } from "@/format/dates";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { showSuccessToast } from "@/ui/Toast";

export function CancelDeletionScreen(): ReactElement | null {
  const requestedAt = useSessionStore((state) => state.session?.user.deletionRequestedAt);
  const { mutate, error, isPending } = useMutation({
    ...cancelDeletionMutation(),
    onSuccess: (user) => {
      updateSessionUser(user);
      showSuccessToast("Your account stays");
    },
  });
  if (!requestedAt) return null;

  const deletionDate = formatShortDate(addDays(requestedAt, LIMITS.deletionGraceDays));
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={Hourglass}
          title="Keep your account?"
          message={`You asked us to delete it, and it goes on ${deletionDate}. Until then, your competitions and ratings are as you left them.`}
        >
          <SubmitErrorNotice error={error} onRetry={() => mutate({})} />
          <Button
            label="Keep my account"
            isLoading={isPending}
            requiresConnection
            onPress={() => mutate({})}
          />
          <Button label="Sign out and let it go" variant="text" onPress={signOut} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
