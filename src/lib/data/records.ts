import * as v from "valibot";

export const languageSchema = v.picklist(["fa", "en"]);
export const timestampSchema = v.pipe(
  v.string(),
  // One spelling for every time, so that string order is time order.
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
/** Identifiers are segments of storage keys, so they cannot contain the separator ":". */
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
/** Far above any translation of 5,000 characters, and far below Android's 2 MB row limit. */
const textSchema = v.pipe(v.string(), v.maxLength(100_000));

/** What the server says about a translation, kept wherever the translation is. */
export const annotationFields = {
  notes: v.optional(
    v.array(v.object({ phrase: v.string(), en: v.string(), fa: v.string() })),
  ),
  unverifiedNumbers: v.optional(v.array(v.string())),
};

/** The FSRS state of a flashcard. */
const reviewCardSchema = v.object({
  due: timestampSchema,
  lastReview: timestampSchema,
  stability: v.number(),
  difficulty: v.number(),
  scheduledDays: v.number(),
  learningSteps: v.number(),
  repetitionCount: v.number(),
  lapseCount: v.number(),
  state: v.picklist([0, 1, 2, 3]),
});

export const entrySchema = v.object({
  id: idSchema,
  kind: v.picklist(["text", "conversation", "dictionary"]),
  sourceLang: languageSchema,
  targetLang: languageSchema,
  sourceText: textSchema,
  targetText: textSchema,
  origin: v.picklist([
    "typed",
    "voice",
    "import-file",
    "import-web",
    "share-in",
  ]),
  offline: v.boolean(),
  isFavorite: v.boolean(),
  createdAt: timestampSchema,
  /** When the text was last translated. Starring and reviewing leave it, and so the list order, unchanged. */
  updatedAt: timestampSchema,
  ...annotationFields,
  /** True for the conversation that has not been ended with Clear. */
  isOpen: v.optional(v.boolean()),
  review: v.optional(reviewCardSchema),
});

export const turnSchema = v.object({
  id: idSchema,
  entryId: idSchema,
  speaker: languageSchema,
  original: textSchema,
  /** Empty until the turn has been translated. */
  translated: textSchema,
  inputMode: v.picklist(["voice", "text"]),
  at: timestampSchema,
  offline: v.optional(v.boolean()),
  ...annotationFields,
});

export type TranslationEntry = v.InferOutput<typeof entrySchema>;
export type ConversationTurn = v.InferOutput<typeof turnSchema>;
export type ReviewCard = v.InferOutput<typeof reviewCardSchema>;
export type EntryKind = TranslationEntry["kind"];
export type EntryOrigin = TranslationEntry["origin"];
export type Annotations = Pick<TranslationEntry, keyof typeof annotationFields>;

/** Entries with their turns: the content of History, of a backup and of an undone delete. */
export interface SavedRecords {
  entries: readonly TranslationEntry[];
  turns: readonly ConversationTurn[];
}
