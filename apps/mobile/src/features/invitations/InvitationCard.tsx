import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Invitation } from "@/api/generated/types.gen";
import { spacing } from "@/theme";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ConfirmSheet } from "@/ui/ConfirmSheet";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { InvitationSummary } from "./InvitationSummary";
import { useAnswerInvitation } from "./useAnswerInvitation";

type InvitationCardProps = { invitation: Invitation; onClosed: (invitation: Invitation) => void };

export function InvitationCard({ invitation, onClosed }: InvitationCardProps): ReactElement {
  const { sendAnswer, lastAnswer, isPending, error } = useAnswerInvitation(invitation, onClosed);
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const isAccepting = isPending && lastAnswer === "accept";
  const isDeclining = isPending && lastAnswer === "decline";
  const competitionName = invitation.competition.name;

  return (
    <Card style={styles.card}>
      <InvitationSummary invitation={invitation} />
      {lastAnswer && <SubmitErrorNotice error={error} onRetry={() => sendAnswer(lastAnswer)} />}
      <View style={styles.buttons}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${competitionName}`}
          variant="secondary"
          isCompact
          isLoading={isDeclining}
          isDisabled={isAccepting}
          requiresConnection
          onPress={() => setIsConfirmingDecline(true)}
          style={styles.button}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${competitionName}`}
          variant="accent"
          isCompact
          isLoading={isAccepting}
          isDisabled={isDeclining || error?.code === "player_already_linked"}
          requiresConnection
          onPress={() => sendAnswer("accept")}
          style={styles.button}
        />
      </View>
      {isConfirmingDecline && (
        <ConfirmSheet
          title="Decline this invitation?"
          message={`To join ${competitionName} later, you will need a new one.`}
          confirmLabel="Decline invitation"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={() => {
            setIsConfirmingDecline(false);
            sendAnswer("decline");
          }}
          onClose={() => setIsConfirmingDecline(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
