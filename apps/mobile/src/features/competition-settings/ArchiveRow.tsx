import { useMutation } from "@tanstack/react-query";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";
import { updateCompetition } from "@/api/generated/sdk.gen";
import type { Competition } from "@/api/generated/types.gen";
import { useStoreCompetition } from "@/features/competitions/form/useStoreCompetition";
import { ListRow } from "@/ui/ListRow";
import { RowSpinner } from "@/ui/RowSpinner";
import { showErrorToast, showSuccessToast } from "@/ui/Toast";

const ARCHIVE_ROW = {
  icon: Archive,
  title: "Archive",
  subtitle: "Read-only until you restore it.",
};
const RESTORE_ROW = {
  icon: ArchiveRestore,
  title: "Restore",
  subtitle: "Open it for results again.",
};

export function ArchiveRow({ competition }: { competition: Competition }): ReactElement {
  const storeCompetition = useStoreCompetition();
  const { mutate, isPending } = useMutation({
    mutationFn: (archived: boolean) =>
      updateCompetition({ path: { competitionId: competition.id }, body: { archived } }),
    onSuccess: ({ data }) => {
      storeCompetition(data);
      showSuccessToast(data.archived ? "Archived" : "Restored");
    },
    onError: (error, archived) => {
      showErrorToast(error.message, error.isRetryable ? () => mutate(archived) : undefined);
    },
  });

  return (
    <ListRow
      {...(competition.archived ? RESTORE_ROW : ARCHIVE_ROW)}
      action={isPending && <RowSpinner />}
      isDisabled={isPending}
      requiresConnection
      onPress={() => mutate(!competition.archived)}
    />
  );
}
