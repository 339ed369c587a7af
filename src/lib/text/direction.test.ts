import { addDirectionMarks } from "@/src/lib/text/direction";

test("marks each Persian paragraph that starts with something other than a Persian letter", () => {
  const actual = addDirectionMarks(
    "Wi-Fi اینجا رایگان است!\nسلام\n\n۲ نفر",
    "fa",
  );

  expect(actual).toBe("\u200FWi-Fi اینجا رایگان است!\nسلام\n\n\u200F۲ نفر");
});

test("marks an English paragraph that starts with a Persian word", () => {
  expect(addDirectionMarks("“کتاب” means book", "en")).toBe(
    "\u200E“کتاب” means book",
  );
});

test("leaves plain English unchanged", () => {
  expect(addDirectionMarks("2 books", "en")).toBe("2 books");
});

test.each([
  "+98 912 345 6789",
  "۰۹۱۲ ۳۴۵ ۶۷۸۹",
  "021-8877-6655",
  "6037 9911 2233 4455",
])(
  "isolates the number %s in Persian, so that its groups run left to right",
  (number) => {
    expect(addDirectionMarks(`شماره ${number} است`, "fa")).toBe(
      `شماره \u2066${number}\u2069 است`,
    );
  },
);

test.each(["از 10-20 نفر", "ساعت 9:05 12 نفر", "قیمت 1,000 250 تومان"])(
  "leaves the separate numbers of %s unmarked",
  (text) => {
    expect(addDirectionMarks(text, "fa")).toBe(text);
  },
);
