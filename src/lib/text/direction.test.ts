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
