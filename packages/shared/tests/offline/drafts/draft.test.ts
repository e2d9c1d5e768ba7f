import { buildDraft, restoreDraft } from "../../../src/offline/drafts/draft";

test("an unchanged form has no draft", () => {
  expect(buildDraft({ notes: "Shy" }, { notes: "Shy" })).toBeUndefined();
});

test("added outer whitespace creates no draft", () => {
  expect(buildDraft({ notes: "Shy" }, { notes: "Shy " })).toBeUndefined();
});

test("a draft replaces text that equals its base value", () => {
  const draft = buildDraft({ notes: "Shy" }, { notes: "Likes treats" });

  expect(restoreDraft(draft, { notes: "Shy" })).toEqual({ notes: "Likes treats" });
});

test("a restored draft includes concurrently saved text", () => {
  const draft = buildDraft({ notes: "" }, { notes: "Likes treats" });

  expect(restoreDraft(draft, { notes: "Insulin at 18:00" })).toEqual({
    notes: "Insulin at 18:00\nLikes treats",
  });
});

test("care notes are merged for each animal", () => {
  const draft = buildDraft({ careNotes: { rex: "" } }, { careNotes: { rex: "Likes treats" } });

  expect(restoreDraft(draft, { careNotes: { rex: "Insulin at 18:00" } })).toEqual({
    careNotes: { rex: "Insulin at 18:00\nLikes treats" },
  });
});

test("a field that is not free text takes the draft's value", () => {
  const draft = buildDraft({ phone: "111" }, { phone: "222" });

  expect(restoreDraft(draft, { phone: "333" })).toEqual({ phone: "222" });
});

test.each([
  {
    name: "business type",
    base: ["grooming"],
    typed: ["grooming", "physio"],
    current: ["grooming", "clinic"],
    expected: ["grooming", "physio", "clinic"],
  },
  {
    name: "weekday",
    base: [["18:00"], ["13:00"]],
    typed: [["16:00"], ["13:00"]],
    current: [["18:00"], []],
    expected: [["16:00"], []],
  },
])(
  "a restored list keeps a colleague's edit of another $name",
  ({ base, typed, current, expected }) => {
    const draft = buildDraft({ items: base }, { items: typed });

    expect(restoreDraft(draft, { items: current })).toEqual({ items: expected });
  },
);
