import fc from "fast-check";

import { createEntry, createTurn } from "@/dev/fakes/sample-records";
import type { SavedRecords } from "@/src/lib/data/records";
import type { SavedStore } from "@/src/lib/stores/saved-store";
import { createServicesWith, launchStores } from "@/tests/support/services";

const TURN_NAMES = ["a", "b", "c"];

const actionArbitrary = fc.record({
  type: fc.constantFrom("record", "record", "star", "delete", "merge", "clear"),
  name: fc.constantFrom("one", "two", "three", "four"),
});
type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runAction(
  saved: SavedStore,
  { type, name }: Action,
): Promise<boolean> {
  const state = saved.getState();
  const draft = {
    ...({ kind: "text", sourceLang: "en", origin: "typed" } as const),
    ...{ sourceText: name, targetText: "متن", offline: false },
  };
  switch (type) {
    case "record":
      return state.recordEntry(draft);
    case "star":
      return state.toggleDraftFavorite(draft);
    case "delete":
      return state.deleteEntry(name);
    case "clear":
      return state.clearHistory();
    case "merge":
      return state.mergeRecords({
        entries: [createEntry({ id: name, kind: "conversation" })],
        turns: TURN_NAMES.map((turn) =>
          createTurn({ id: `${name}-${turn}`, entryId: name }),
        ),
      });
  }
}

function sortById({ entries, turns }: SavedRecords): SavedRecords {
  const compareIds = (first: { id: string }, second: { id: string }): number =>
    first.id.localeCompare(second.id);
  return {
    entries: [...entries].sort(compareIds),
    turns: [...turns].sort(compareIds),
  };
}

/** Starts all actions at once, on storage that fails where `shouldFailAt` says, then restarts. */
async function runAndRestart(
  actions: Action[],
  shouldFailAt: (operationIndex: number) => boolean,
): Promise<{ confirmed: SavedRecords; restarted: SavedRecords }> {
  const services = await createServicesWith();
  const { saved } = await launchStores(services);
  let operationIndex = 0;
  services.storage.shouldFail = (operation) =>
    (operation === "write" || operation === "remove") &&
    shouldFailAt(operationIndex++);

  await Promise.all(actions.map((action) => runAction(saved, action)));

  services.storage.shouldFail = () => false;
  const restarted = (await launchStores(services)).saved.getState();
  return {
    confirmed: sortById(saved.getState()),
    restarted: sortById(restarted),
  };
}

const actionsArbitrary = fc.array(actionArbitrary, {
  minLength: 5,
  maxLength: 25,
});
const OPTIONS = { seed: 7, numRuns: 300 };

test("a restart shows exactly what was confirmed, whichever writes fail", async () => {
  await fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      fc.array(fc.nat(80), { maxLength: 12 }),
      async (actions, failures) => {
        const { confirmed, restarted } = await runAndRestart(actions, (index) =>
          failures.includes(index),
        );

        expect(restarted).toEqual(confirmed);
      },
    ),
    OPTIONS,
  );
});

test("a restart shows exactly what was confirmed, wherever the app is killed", async () => {
  await fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      fc.nat(80),
      async (actions, lastIndex) => {
        const { confirmed, restarted } = await runAndRestart(
          actions,
          (index) => index > lastIndex,
        );

        expect(restarted).toEqual(confirmed);
      },
    ),
    OPTIONS,
  );
});

test("no interruption leaves a conversation with some of its turns missing", async () => {
  await fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      fc.nat(80),
      async (actions, lastIndex) => {
        const { restarted } = await runAndRestart(
          actions,
          (index) => index > lastIndex,
        );

        const conversations = restarted.entries.filter(
          ({ kind }) => kind === "conversation",
        );
        expect(restarted.turns).toHaveLength(
          conversations.length * TURN_NAMES.length,
        );
      },
    ),
    OPTIONS,
  );
});
