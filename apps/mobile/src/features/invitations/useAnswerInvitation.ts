import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { listInvitationsQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { acceptInvitation, declineInvitation } from "@/api/generated/sdk.gen";
import type { Invitation } from "@/api/generated/types.gen";
import { invalidateCompetition } from "@/api/invalidateCompetition";
import { showErrorToast, showSuccessToast } from "@/ui/Toast";

const REQUESTS_BY_ANSWER = { accept: acceptInvitation, decline: declineInvitation };

type Answer = keyof typeof REQUESTS_BY_ANSWER;

type InvitationAnswer = {
  sendAnswer: (answer: Answer) => void;
  lastAnswer: Answer | undefined;
  isPending: boolean;
  error: ApiError | null;
};

/** Returns why the invitation can no longer be answered, or null if it still can. */
function getClosedReason(error: ApiError, { competition }: Invitation): string | null {
  if (error.status === 404) return `${competition.name} no longer exists`;
  if (error.code === "competition_archived") return `${competition.name} has been archived`;
  return error.code === "invitation_closed" ? error.message : null;
}

/** `onClosed` is called once the invitation is answered, or turns out to be no longer open. */
export function useAnswerInvitation(
  invitation: Invitation,
  onClosed: (invitation: Invitation) => void,
): InvitationAnswer {
  const queryClient = useQueryClient();
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (answer: Answer) =>
      REQUESTS_BY_ANSWER[answer]({ path: { invitationId: invitation.id } }),
    // Unlike the callbacks below, this also runs once the screen has been left.
    onSuccess: () => {
      void invalidateCompetition(queryClient, invitation.competitionId);
      void queryClient.invalidateQueries({ queryKey: listInvitationsQueryKey() });
    },
  });

  function sendAnswer(answer: Answer): void {
    mutate(answer, {
      onSuccess: ({ data }) => {
        showSuccessToast(
          answer === "accept" ? `You joined ${data.competition.name}` : "Invitation declined",
        );
        onClosed(data);
      },
      onError: (failure) => {
        const closedReason = getClosedReason(failure, invitation);
        if (closedReason === null) return;
        showErrorToast(closedReason);
        onClosed(invitation);
      },
    });
  }

  return { sendAnswer, lastAnswer: variables, isPending, error };
}
