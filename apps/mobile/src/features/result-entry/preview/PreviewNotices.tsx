import { needsApproval } from "@laurel/core";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import Copy from "lucide-react-native/icons/copy";
import Hourglass from "lucide-react-native/icons/hourglass";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import type { Competition, Match } from "@/api/generated/types.gen";
import { formatCount } from "@/format/numbers";
import { Notice } from "@/ui/Notice";

type PreviewNoticesProps = {
  competition: Competition;
  laterMatchCount: number;
  duplicate: Match | undefined;
};

function describeDuplicate({ enteredBy, createdAt }: Match): string {
  const minuteCount = differenceInMinutes(new Date(), createdAt);
  const age = minuteCount < 1 ? "just now" : `${formatCount(minuteCount, "minute")} ago`;
  return `${enteredBy.name} entered the same result ${age}. Confirm only if this was another game.`;
}

export function PreviewNotices({
  competition,
  laterMatchCount,
  duplicate,
}: PreviewNoticesProps): ReactElement {
  const laterMatches = formatCount(laterMatchCount, "later match", "later matches");
  return (
    <>
      {duplicate && <Notice tone="error" icon={Copy} message={describeDuplicate(duplicate)} />}
      {needsApproval(competition.role, competition.reportingPolicy) && (
        <Notice
          icon={Hourglass}
          message="This result will wait for approval. Ratings change once an admin approves it."
        />
      )}
      {laterMatchCount > 0 && (
        <Notice
          icon={RotateCcw}
          message={`${laterMatches} will be rated again. Below are the ratings at the time of this one.`}
        />
      )}
    </>
  );
}
