import { LIMITS } from "@laurel/core";
import { useQuery } from "@tanstack/react-query";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import UserX from "lucide-react-native/icons/user-x";
import { useState, type ReactElement } from "react";
import { listCompetitionsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { requestDeletion } from "@/api/generated/sdk.gen";
import { endSession } from "@/features/auth/session";
import { formatCount } from "@/format/numbers";
import { Button } from "@/ui/Button";
import { ConfirmRequestSheet } from "@/ui/ConfirmRequestSheet";
import { FullBleed } from "@/ui/FullBleed";
import { Header } from "@/ui/Header";
import { QueryFallback } from "@/ui/QueryFallback";
import { RefreshErrorNotice } from "@/ui/RefreshErrorNotice";
import { Screen } from "@/ui/Screen";
import { ScrollContent } from "@/ui/ScrollContent";
import { Skeleton, SkeletonRows } from "@/ui/Skeleton";
import { Fact } from "./Fact";
import { OwnedCompetitions } from "./OwnedCompetitions";

async function deleteAccount(): Promise<void> {
  await requestDeletion();
  endSession("deletionRequested");
}

function describeDeletion(ownedCount: number): string {
  const subject =
    ownedCount === 0
      ? "Your account"
      : `Your account and the ${formatCount(ownedCount, "competition")} you own`;
  return `${subject} will be deleted in ${LIMITS.deletionGraceDays} days. After that, nothing can be restored.`;
}

function Consequences(): ReactElement {
  return (
    <>
      <Fact
        icon={CalendarClock}
        title={`You have ${LIMITS.deletionGraceDays} days to change your mind`}
        description="You are signed out everywhere at once. Sign in within that time to keep your account."
      />
      <Fact
        icon={UserX}
        title="Your name and address are erased"
        description="Your past results show as “Deleted player”, so nobody else’s rating changes."
      />
    </>
  );
}

function DeletionSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Consequences />
      <FullBleed>
        <Skeleton>
          <SkeletonRows rowCount={2} leadingSize={22} />
        </Skeleton>
      </FullBleed>
    </ScrollContent>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const competitions = useQuery(listCompetitionsOptions());
  const header = <Header largeTitle="Delete account" />;

  if (!competitions.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={competitions} skeleton={<DeletionSkeleton />} />
      </Screen>
    );
  }

  const ownedCompetitions = competitions.data.items.filter(({ role }) => role === "owner");
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Delete my account and data"
          variant="danger"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollContent onRefresh={competitions.refetch}>
        <RefreshErrorNotice query={competitions} />
        <Consequences />
        {ownedCompetitions.length > 0 && <OwnedCompetitions competitions={ownedCompetitions} />}
      </ScrollContent>
      {isConfirming && (
        <ConfirmRequestSheet
          title="Delete your account?"
          message={describeDeletion(ownedCompetitions.length)}
          confirmLabel="Delete account"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
