import { router, useLocalSearchParams } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Crown from "lucide-react-native/icons/crown";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement, type ReactNode } from "react";
import type { Competition } from "@/api/generated/types.gen";
import { FullBleed } from "@/ui/FullBleed";
import { ListRow } from "@/ui/ListRow";
import { ScrollContent } from "@/ui/ScrollContent";
import { Section } from "@/ui/Section";
import { ArchiveRow } from "./ArchiveRow";
import { DeleteSheet } from "./DeleteSheet";
import { ExportRow } from "./ExportRow";
import { TransferFlow } from "./TransferFlow";

export function SettingsList({ competition }: { competition: Competition }): ReactElement {
  const { transfer } = useLocalSearchParams<{ transfer?: string }>();
  const [openSheet, setOpenSheet] = useState<"transfer" | "delete" | null>(
    transfer ? "transfer" : null,
  );
  const closeSheet = () => setOpenSheet(null);
  const isOwner = competition.role === "owner";

  return (
    <>
      <ScrollContent>
        <RowGroup label="Competition">
          <ListRow
            icon={Pencil}
            title="Edit"
            subtitle={
              competition.archived
                ? "Archived. Restore it to edit it."
                : "Name, ratings and reporting."
            }
            hasChevron
            isDisabled={competition.archived}
            onPress={() => router.push(`/competitions/${competition.id}/edit`)}
          />
          <ListRow
            icon={Copy}
            title="Duplicate"
            subtitle="For a new season or system."
            hasChevron
            onPress={() => router.push(`/competitions/${competition.id}/duplicate`)}
          />
        </RowGroup>
        <RowGroup label="Spreadsheets · CSV">
          <ExportRow
            competition={competition}
            kind="leaderboard"
            title="Export leaderboard"
            subtitle="Ranks, ratings and records."
          />
          <ExportRow
            competition={competition}
            kind="matches"
            title="Export matches"
            subtitle="Every result, with its rating changes."
          />
        </RowGroup>
        <RowGroup label="Manage">
          <ArchiveRow competition={competition} />
          {isOwner && (
            <>
              <ListRow
                icon={Crown}
                title="Transfer ownership"
                subtitle="You stay on as an admin."
                requiresConnection
                onPress={() => setOpenSheet("transfer")}
              />
              <ListRow
                icon={Trash}
                title="Delete competition"
                isDestructive
                requiresConnection
                onPress={() => setOpenSheet("delete")}
              />
            </>
          )}
        </RowGroup>
      </ScrollContent>
      {isOwner && openSheet === "transfer" && (
        <TransferFlow competition={competition} onClose={closeSheet} />
      )}
      {isOwner && openSheet === "delete" && (
        <DeleteSheet competition={competition} onClose={closeSheet} />
      )}
    </>
  );
}

function RowGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Section label={label}>
      <FullBleed>{children}</FullBleed>
    </Section>
  );
}
