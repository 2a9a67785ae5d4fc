import type { ReactElement } from "react";
import { View } from "react-native";
import { formatDateTime } from "@/format/dates";
import { createThemedStyles, radii, spacing } from "@/theme";
import { Text } from "@/ui/Text";
import type { MatchEvent } from "./listMatchEvents";

export function MatchTimeline({ events }: { events: MatchEvent[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {events.map(({ title, time, note }, index) => (
        <View key={title} accessible style={styles.event}>
          <View style={styles.rail}>
            <View style={styles.dot} />
            {index < events.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            {note ? <Text color="textMuted">“{note}”</Text> : null}
            <Text variant="meta" color="textMuted">
              {formatDateTime(time)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  event: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center", gap: 6, paddingTop: 7 },
  dot: {
    width: 9,
    height: 9,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.full,
  },
  connector: { flex: 1, width: 1, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.md },
}));
