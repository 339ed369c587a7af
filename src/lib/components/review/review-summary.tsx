import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { formatInterval } from "@/src/lib/components/review/grade-buttons";
import { leaveScreen } from "@/src/lib/components/screen-header";
import { Skeleton } from "@/src/lib/components/skeleton";
import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreState } from "@/src/lib/hooks/use-stores";
import { getNextDueTime } from "@/src/lib/stores/review";

/** What Review shows when no card is due. */
export function ReviewSummary(): ReactElement {
  const { t } = useTranslation();
  const now = useServices().getCurrentTime();
  const status = useStoreState("saved", (state) => state.status);
  const nextDueTime = getNextDueTime(
    useStoreState("saved", (state) => state.entries),
  );
  if (status === "loading") return <Skeleton label={t("common.loading")} />;
  return (
    <EmptyState
      message={t(nextDueTime ? "review.done" : "review.empty")}
      detail={
        nextDueTime
          ? t("review.next", { interval: formatInterval(t, now, nextDueTime) })
          : t("review.emptyDetail")
      }
    >
      <Button
        variant="outlined"
        label={t("detail.goBack")}
        onPress={leaveScreen}
      />
    </EmptyState>
  );
}
