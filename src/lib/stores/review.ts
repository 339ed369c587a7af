import { type CardInput, createEmptyCard, fsrs, Rating } from "ts-fsrs";

import type { ReviewCard, TranslationEntry } from "@/src/lib/data/records";

const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const;

export type ReviewGrade = keyof typeof RATINGS;
export const REVIEW_GRADES = Object.keys(RATINGS) as ReviewGrade[];

export function isFlashcard(entry: TranslationEntry): boolean {
  return (
    entry.isFavorite && entry.kind !== "conversation" && entry.targetText !== ""
  );
}

/** Returns the flashcards that are due: those seen before, then new ones. */
export function getDueEntries(
  entries: readonly TranslationEntry[],
  now: Date,
): TranslationEntry[] {
  const time = now.toISOString();
  const flashcards = entries.filter(isFlashcard);
  return [
    ...flashcards.filter(({ review }) => review && review.due <= time),
    ...flashcards.filter(({ review }) => !review),
  ];
}

/** Returns the earliest due time of the reviewed flashcards, or null if there are none. */
export function getNextDueTime(
  entries: readonly TranslationEntry[],
): Date | null {
  const [earliest] = entries
    .filter(isFlashcard)
    .flatMap(({ review }) => (review ? [review.due] : []))
    .sort();
  return earliest ? new Date(earliest) : null;
}

function toFsrsCard(review: ReviewCard, now: Date): CardInput {
  return {
    ...createEmptyCard(now),
    due: review.due,
    // FSRS rejects a last review in the future, which a corrected clock can produce.
    last_review: Math.min(Date.parse(review.lastReview), now.getTime()),
    stability: review.stability,
    difficulty: review.difficulty,
    scheduled_days: review.scheduledDays,
    learning_steps: review.learningSteps,
    reps: review.repetitionCount,
    lapses: review.lapseCount,
    state: review.state,
  };
}

export function scheduleReview(
  review: ReviewCard | undefined,
  grade: ReviewGrade,
  now: Date,
): ReviewCard {
  const { card } = fsrs().next(
    review ? toFsrsCard(review, now) : createEmptyCard(now),
    now,
    RATINGS[grade],
  );
  return {
    due: card.due.toISOString(),
    lastReview: now.toISOString(),
    stability: card.stability,
    difficulty: card.difficulty,
    scheduledDays: card.scheduled_days,
    learningSteps: card.learning_steps,
    repetitionCount: card.reps,
    lapseCount: card.lapses,
    state: card.state,
  };
}
