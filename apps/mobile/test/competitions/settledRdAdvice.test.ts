import { getSettledRdAdvice } from "@/features/competitions/form/settledRdAdvice";

describe("getSettledRdAdvice", () => {
  it("suggests a lower c for the Glicko-1 defaults", () => {
    expect(getSettledRdAdvice({ system: "glicko1", params: { c: 34.6 } })).toEqual({
      message:
        "With regular play, RD settles at about 111. That is above 110, so everyone would stay provisional.",
      shouldSuggestC: true,
    });
  });

  it("suggests nothing when RD settles below the provisional threshold", () => {
    expect(getSettledRdAdvice({ system: "glicko1", params: { c: 20 } })).toEqual({
      message:
        "With regular play, RD settles at about 84. Players are provisional until theirs falls to 110.",
      shouldSuggestC: false,
    });
  });

  it("does not suggest a lower c when minRd is what keeps RD high", () => {
    const advice = getSettledRdAdvice({ system: "glicko1", params: { c: 34.6, minRd: 150 } });

    expect(advice?.shouldSuggestC).toBe(false);
  });

  it("is null under Elo", () => {
    expect(getSettledRdAdvice({ system: "elo", params: {} })).toBeNull();
  });

  it("is null while a parameter is invalid", () => {
    expect(getSettledRdAdvice({ system: "glicko1", params: { c: NaN } })).toBeNull();
  });
});
