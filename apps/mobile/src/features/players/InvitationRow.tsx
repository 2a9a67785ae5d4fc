import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Invitation } from "@/api/generated/types.gen";
import { formatRelativeDay } from "@/format/dates";
import { joinDetails } from "@/format/text";
import { spacing } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";

type InvitationRowProps = { invitation: Invitation; isSaving: boolean; onRevoke: () => void };

export function InvitationRow({
  invitation,
  isSaving,
  onRevoke,
}: InvitationRowProps): ReactElement {
  const { displayName, username } = invitation.invitee;
  return (
    <ListRow
      variant="person"
      title={displayName}
      subtitle={joinDetails(`@${username}`, formatRelativeDay(invitation.createdAt))}
      leading={<Avatar name={displayName} isLinked={false} />}
      action={
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke the invitation to ${displayName}`}
          variant="dangerText"
          isCompact
          isLoading={isSaving}
          requiresConnection
          onPress={onRevoke}
          style={styles.revoke}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  revoke: { marginRight: spacing.xs },
});
