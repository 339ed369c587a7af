import { createEntry } from "@/dev/fakes/sample-records";
import {
  getDueEntries,
  REVIEW_GRADES,
  scheduleReview,
} from "@/src/lib/stores/review";

const NOW = new Date("2027-01-11T10:00:00.000Z");
const LAST_YEAR = new Date("2026-01-11T10:00:00.000Z");

test("overdue favorites come before new ones, and nothing else is due", () => {
  const entries = [
    createEntry({ id: "new", isFavorite: true }),
    createEntry({
      id: "overdue",
      isFavorite: true,
      review: scheduleReview(undefined, "easy", LAST_YEAR),
    }),
    createEntry({
      id: "later",
      isFavorite: true,
      review: scheduleReview(undefined, "easy", NOW),
    }),
    createEntry({ id: "unstarred" }),
    createEntry({ id: "talk", kind: "conversation", isFavorite: true }),
  ];

  expect(getDueEntries(entries, NOW).map(({ id }) => id)).toEqual([
    "overdue",
    "new",
  ]);
});

test("a better grade brings the card back later", () => {
  const dueTimes = REVIEW_GRADES.map(
    (grade) => scheduleReview(undefined, grade, NOW).due,
  );

  expect([...new Set(dueTimes)].sort()).toEqual(dueTimes);
});

test("a second good review lengthens the interval", () => {
  const first = scheduleReview(undefined, "easy", NOW);

  const second = scheduleReview(first, "good", new Date(first.due));

  expect(second.scheduledDays).toBeGreaterThan(first.scheduledDays);
});

test("a card reviewed under a clock that ran ahead can still be graded", () => {
  const review = scheduleReview(undefined, "easy", NOW);

  expect(scheduleReview(review, "good", LAST_YEAR).repetitionCount).toBe(2);
});
