import type { ReactElement } from "react";
import { View } from "react-native";
import type { Invitation } from "@/api/generated/types.gen";
import { SYSTEM_LABELS } from "@/features/competitions/labels";
import { formatRelativeDay } from "@/format/dates";
import { formatCount, formatRating } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { createThemedStyles, spacing } from "@/theme";
import { Avatar } from "@/ui/Avatar";
import { Text } from "@/ui/Text";

/** Who invited the user, to what, and as which player. */
export function InvitationSummary({ invitation }: { invitation: Invitation }): ReactElement {
  const styles = useStyles();
  const { competition, inviter, invitee, player, createdAt } = invitation;
  const playerName = player?.name ?? invitee.displayName;

  return (
    <>
      <View accessible style={styles.competition}>
        <Text variant="captionStrong" color="accentText">
          {inviter.displayName} invited you to
        </Text>
        <Text variant="heading">{competition.name}</Text>
        <Text variant="meta" color="textMuted">
          {joinDetails(
            SYSTEM_LABELS[competition.system],
            competition.mode === "team" && "teams",
            `by @${inviter.username}`,
            formatRelativeDay(createdAt),
          )}
        </Text>
      </View>
      {competition.description !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={4}>
          {competition.description}
        </Text>
      )}
      <View accessible style={styles.player}>
        <Avatar name={playerName} size={44} />
        <View style={styles.playerText}>
          <Text variant="label" color="textMuted">
            You join as
          </Text>
          <Text variant="name">{playerName}</Text>
          <Text variant="meta" color="textMuted">
            {player
              ? joinDetails(
                  `Rating ${formatRating(player.rating)}`,
                  formatCount(player.played, "game"),
                )
              : "A new player"}
          </Text>
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  competition: { gap: 2 },
  player: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  playerText: { flex: 1 },
}));
