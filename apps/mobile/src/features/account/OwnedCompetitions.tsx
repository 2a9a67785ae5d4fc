import { router } from "expo-router";
import type { ReactElement } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { formatCount } from "@/format/numbers";
import { joinDetails } from "@/format/text";
import { FullBleed } from "@/ui/FullBleed";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export function OwnedCompetitions({ competitions }: { competitions: Competition[] }): ReactElement {
  return (
    <Section label="Competitions you own">
      <Text color="textMuted">
        These are deleted too, for all their players. To keep one going, transfer it first.
      </Text>
      <FullBleed>
        {competitions.map(({ id, name, playerCount, matchCount }) => (
          <ListRow
            key={id}
            variant="person"
            title={name}
            subtitle={joinDetails(
              formatCount(playerCount, "player"),
              formatCount(matchCount, "match", "matches"),
            )}
            accessibilityLabel={`Transfer ${name}`}
            trailing={
              <Text variant="captionStrong" color="accentText">
                Transfer
              </Text>
            }
            hasChevron
            onPress={() => router.push(`/competitions/${id}/settings?transfer=1`)}
          />
        ))}
      </FullBleed>
    </Section>
  );
}
