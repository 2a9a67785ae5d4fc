import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Match } from "@/api/generated/types.gen";
import { spacing } from "@/theme";
import { Button } from "@/ui/Button";
import { SubmitErrorNotice } from "@/ui/SubmitErrorNotice";
import { RejectButton } from "./RejectButton";
import { useStatusChange } from "./useStatusChange";

type ReviewButtonsProps = {
  match: Match;
  /** For a card, where Approve is not the screen's main action. */
  isCompact?: boolean;
};

export function ReviewButtons({ match, isCompact = false }: ReviewButtonsProps): ReactElement {
  const approval = useStatusChange(match.id, "Result approved");

  function approveResult(): void {
    approval.mutate({ status: "confirmed" });
  }

  return (
    <View style={styles.container}>
      <SubmitErrorNotice error={approval.error} onRetry={approveResult} />
      <View style={styles.row}>
        <RejectButton
          match={match}
          label="Reject"
          isCompact={isCompact}
          isDisabled={approval.isPending}
          style={styles.button}
        />
        <Button
          label="Approve"
          variant={isCompact ? "accent" : "primary"}
          isCompact={isCompact}
          isLoading={approval.isPending}
          requiresConnection
          onPress={approveResult}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});
