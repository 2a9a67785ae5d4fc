import { PROVISIONAL_RD } from "@laurel/core";
import type { ReactElement } from "react";
import { formatRating } from "@/format/numbers";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

type RdSheetProps = {
  /** The player whose numbers serve as the example. */
  player: { name: string; rating: number; rd: number | null };
  onClose: () => void;
};

export function RdSheet({ player: { name, rating, rd }, onClose }: RdSheetProps): ReactElement {
  return (
    <Sheet
      title="How sure is a rating?"
      onClose={onClose}
      footer={<Button label="Got it" variant="secondary" onPress={onClose} />}
    >
      <Section label="RD · rating deviation">
        <Text>
          The doubt in a rating. It starts high and shrinks with play. The higher it is, the further
          one match moves the rating.
        </Text>
        {rd !== null && (
          <Notice
            message={`With RD ${Math.round(rd)}, ${name} is very likely between ${formatRating(rating - 2 * rd)} and ${formatRating(rating + 2 * rd)}.`}
          />
        )}
      </Section>
      <Section label="Provisional">
        <Text>
          A rating with an RD above {PROVISIONAL_RD}. It counts, but it is still finding its level.
        </Text>
      </Section>
    </Sheet>
  );
}
