import { suggestDuplicateName } from "@/features/competitions/form/suggestDuplicateName";

describe("suggestDuplicateName", () => {
  it("appends the system", () => {
    expect(suggestDuplicateName("Chess", "glicko2")).toBe("Chess (Glicko-2)");
  });

  it("shortens a long name to stay within 60 characters", () => {
    expect(suggestDuplicateName("a".repeat(60), "elo")).toBe(`${"a".repeat(54)} (Elo)`);
  });

  it("does not split a surrogate pair", () => {
    expect(suggestDuplicateName(`${"a".repeat(53)}🏓`, "elo")).toBe(`${"a".repeat(53)} (Elo)`);
  });
});
