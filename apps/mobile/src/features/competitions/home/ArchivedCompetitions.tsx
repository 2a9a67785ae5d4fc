import { router } from "expo-router";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { formatCount, formatRating } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { FullBleed } from "@/ui/FullBleed";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { ROLE_LABELS, SYSTEM_LABELS } from "../labels";

export function ArchivedCompetitions({
  competitions,
}: {
  competitions: Competition[];
}): ReactElement {
  return (
    <Section label={joinDetails("Archived", String(competitions.length))}>
      <FullBleed>
        {competitions.map(({ id, name, system, role, matchCount, standing }) => (
          <ListRow
            key={id}
            variant="person"
            title={name}
            subtitle={joinDetails(
              SYSTEM_LABELS[system],
              formatCount(matchCount, "match", "matches"),
              ROLE_LABELS[role].toLowerCase(),
            )}
            trailing={
              <Text variant="number" color="textMuted">
                {formatRating(standing.rating)}
              </Text>
            }
            hasChevron
            onPress={() => router.push(`/competitions/${id}/leaderboard`)}
          />
        ))}
      </FullBleed>
    </Section>
  );
}
