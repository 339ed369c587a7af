import {
  createCrashReporter,
  removeUserText,
} from "@/src/lib/services/adapters/crash-reporter";

const DSN = "https://key@sentry.example.org/1";
const sentry = {
  init: jest.fn(),
  close: jest.fn(),
  captureException: jest.fn(),
};
const loadSentry = jest.fn(() => Promise.resolve(sentry));

beforeEach(() => jest.clearAllMocks());

test("does not load Sentry before consent", async () => {
  const reporter = createCrashReporter(DSN, loadSentry);

  await reporter.setEnabled(false);
  reporter.reportError(new Error("crash"));

  expect(loadSentry).not.toHaveBeenCalled();
});

test("does not load Sentry without a DSN", async () => {
  await createCrashReporter(undefined, loadSentry).setEnabled(true);

  expect(loadSentry).not.toHaveBeenCalled();
});

test("reports errors only between consent and its withdrawal", async () => {
  const reporter = createCrashReporter(DSN, loadSentry);

  await reporter.setEnabled(true);
  reporter.reportError("during");
  await reporter.setEnabled(false);
  reporter.reportError("after");

  expect(sentry.captureException.mock.calls).toEqual([["during"]]);
  expect(sentry.close).toHaveBeenCalledTimes(1);
});

test("does not start Sentry when consent is withdrawn while it loads", async () => {
  const reporter = createCrashReporter(DSN, loadSentry);

  await Promise.all([reporter.setEnabled(true), reporter.setEnabled(false)]);

  expect(sentry.init).not.toHaveBeenCalled();
});

test("a report keeps the error type and frames, and no text", () => {
  const stacktrace = { frames: [{ function: "submitText", lineno: 4 }] };

  const actual = removeUserText({
    type: undefined,
    message: "secret",
    extra: { text: "secret" },
    request: { url: "/dictionary?word=secret" },
    breadcrumbs: [{ message: "secret" }],
    exception: { values: [{ type: "TypeError", value: "secret", stacktrace }] },
  });

  expect(actual).toEqual({
    exception: { values: [{ type: "TypeError", stacktrace }] },
  });
});
