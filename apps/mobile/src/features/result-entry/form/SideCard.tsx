import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Player } from "@/api/generated/types.gen";
import { formatList, joinDetails, joinLabelParts } from "@/format/text";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { Card } from "@/ui/Card";
import { FieldError } from "@/ui/FieldError";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Pressable } from "@/ui/Pressable";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/useIsNarrow";

type SideCardProps = {
  title: string;
  players: Player[];
  isTeam: boolean;
  resultLabel: string | null;
  strengthLine: string | null;
  isWinner: boolean;
  error: string | undefined;
  onChoosePlayers: () => void;
  /** Given when the match has more than two sides. The card is then a compact row. */
  onRemove: (() => void) | undefined;
  /** The control that sets the side's result. */
  children: ReactNode;
};

export function SideCard({
  title,
  players,
  isTeam,
  resultLabel,
  strengthLine,
  isWinner,
  error,
  onChoosePlayers,
  onRemove,
  children,
}: SideCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isCompact = onRemove !== undefined;
  const nameVariant = isCompact || isTeam || isNarrow ? "name" : "heading";
  const prompt = isTeam ? "Choose players" : "Choose a player";
  const detail = isCompact ? joinDetails(strengthLine, resultLabel) : strengthLine;

  return (
    <View style={styles.side}>
      <Card
        isHighlighted={isWinner}
        style={[
          styles.card,
          isCompact && styles.compactCard,
          error !== undefined && styles.invalid,
        ]}
      >
        {onRemove && (
          <IconButton
            icon={X}
            label={`Remove ${title.toLowerCase()}`}
            color="textMuted"
            onPress={onRemove}
          />
        )}
        <Pressable
          aria-label={joinLabelParts(
            `${title}: ${formatList(players.map(({ name }) => name)) || prompt}`,
            strengthLine,
            resultLabel,
          )}
          onPress={onChoosePlayers}
          style={[styles.players, !isCompact && (isTeam ? styles.largeTeam : styles.largePlayer)]}
        >
          {!isCompact && (
            <Text variant="label" color={resultLabel ? "accentText" : "textMuted"}>
              {joinDetails(title, resultLabel)}
            </Text>
          )}
          {players.map(({ id, name }) => (
            <Text key={id} variant={nameVariant} numberOfLines={isTeam ? 1 : 2}>
              {name}
            </Text>
          ))}
          {players.length === 0 && (
            <View style={styles.prompt}>
              <Icon icon={Plus} color="textMuted" size={sizes.iconSmall} />
              <Text variant="name" color="textMuted" style={styles.promptText}>
                {prompt}
              </Text>
            </View>
          )}
          {detail ? (
            <Text variant="meta" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </Pressable>
        {children}
      </Card>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  side: { gap: spacing.xs },
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 0 },
  compactCard: { paddingLeft: 0, paddingRight: 6 },
  invalid: { borderColor: colors.negative },
  players: {
    flex: 1,
    minHeight: 56,
    justifyContent: "center",
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  // These reserve the filled height, so that the recent players stay put as the sides fill up.
  largePlayer: { minHeight: 90, paddingVertical: spacing.md },
  largeTeam: { minHeight: 106, paddingVertical: spacing.md },
  prompt: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: 6 },
  promptText: { flexShrink: 1 },
}));
