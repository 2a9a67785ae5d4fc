import {
  competitionFormSchema,
  toParamTexts,
  type CompetitionFormValues,
} from "@/features/competitions/form/formValues";

function createValues(
  system: CompetitionFormValues["system"],
  params: Partial<CompetitionFormValues["params"]>,
): CompetitionFormValues {
  return {
    name: "Chess",
    description: "",
    mode: "individual",
    reportingPolicy: "open",
    system,
    params: { ...toParamTexts({}), ...params },
  };
}

describe("competitionFormSchema", () => {
  it("outputs only the parameters of the chosen system", () => {
    const output = competitionFormSchema.parse(createValues("elo", { tau: "invalid" }));

    expect(output.params).toEqual({ initial: 1500, k: 32 });
  });

  it("accepts a decimal comma", () => {
    const output = competitionFormSchema.parse(createValues("glicko2", { tau: "0,7" }));

    expect(output.params.tau).toBe(0.7);
  });

  it.each(["", "abc", "401"])("rejects %j as K with the allowed range", (k) => {
    const { error } = competitionFormSchema.safeParse(createValues("elo", { k }));

    expect(error?.issues).toMatchObject([
      { path: ["params", "k"], message: "Enter a number from 1 to 400" },
    ]);
  });

  it("rejects a name of only spaces", () => {
    const { error } = competitionFormSchema.safeParse({ ...createValues("elo", {}), name: "  " });

    expect(error?.issues).toMatchObject([{ path: ["name"] }]);
  });
});
