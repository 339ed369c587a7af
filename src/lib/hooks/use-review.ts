import type { TranslationEntry } from "@/src/lib/data/records";
import { useServices } from "@/src/lib/hooks/use-services";
import { useStoreActions, useStoreState } from "@/src/lib/hooks/use-stores";
import {
  getDueEntries,
  type ReviewGrade,
  scheduleReview,
} from "@/src/lib/stores/review";

interface Review {
  dueEntries: TranslationEntry[];
  /** Resolves to false if the grade could not be stored. */
  gradeEntry: (entry: TranslationEntry, grade: ReviewGrade) => Promise<boolean>;
}

export function useReview(): Review {
  const { getCurrentTime } = useServices();
  const { changeRecords } = useStoreActions("saved");
  const entries = useStoreState("saved", (state) => state.entries);
  return {
    dueEntries: getDueEntries(entries, getCurrentTime()),
    gradeEntry(gradedEntry, grade) {
      const review = scheduleReview(
        gradedEntry.review,
        grade,
        getCurrentTime(),
      );
      return changeRecords((records) => ({
        entries: records.entries
          .filter(({ id }) => id === gradedEntry.id)
          .map((entry) => ({ ...entry, review })),
      }));
    },
  };
}
