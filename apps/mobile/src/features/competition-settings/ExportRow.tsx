import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { exportLeaderboard, exportMatches } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useServices } from "@/services/context";
import { ListRow } from "@/ui/ListRow";
import { RowSpinner } from "@/ui/RowSpinner";
import { showErrorToast } from "@/ui/Toast";
import { createCsvFile, type ExportKind } from "./csvFile";

const REQUESTS_BY_KIND = { leaderboard: exportLeaderboard, matches: exportMatches };

type ExportRowProps = {
  competition: Competition;
  kind: ExportKind;
  title: string;
  subtitle: string;
};

export function ExportRow({ competition, kind, title, subtitle }: ExportRowProps): ReactElement {
  const { shareFile } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => REQUESTS_BY_KIND[kind]({ path: { competitionId: competition.id } }),
  });

  function exportFile(): void {
    mutate(undefined, {
      onSuccess: ({ data: csv }) => {
        const file = createCsvFile({
          competitionName: competition.name,
          kind,
          csv,
          exportedAt: new Date(),
        });
        shareFile(file).catch(() => showErrorToast("Couldn’t share the file.", exportFile));
      },
      onError: (error) => showErrorToast(error.message, error.isRetryable ? exportFile : undefined),
    });
  }

  return (
    <ListRow
      icon={Share}
      title={title}
      subtitle={subtitle}
      action={isPending && <RowSpinner />}
      isDisabled={isPending}
      requiresConnection
      onPress={exportFile}
    />
  );
}
