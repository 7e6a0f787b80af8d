import {
  findAutolinkingErrors,
  findCodegenErrors,
} from "../../scripts/native/dependencyGuards";

describe("findAutolinkingErrors", () => {
  const dependencies = [
    { name: "library", platforms: { android: {}, ios: null } },
  ];

  it("accepts a package that is linked on the platform", () => {
    expect(findAutolinkingErrors(["library"], dependencies, "android")).toEqual(
      [],
    );
  });

  it("rejects a package that is linked only on the other platform", () => {
    expect(findAutolinkingErrors(["library"], dependencies, "ios")).toEqual([
      "library is not autolinked on ios.",
    ]);
  });

  it("rejects a package that the configuration omits", () => {
    expect(findAutolinkingErrors(["library"], [], "android")).toHaveLength(1);
  });
});

describe("findCodegenErrors", () => {
  it.each(["ReactCodegen/ExampleSpecJSI.h", "components/ExampleSpec/Props.h"])(
    "accepts %s as output",
    (generatedPath) => {
      expect(
        findCodegenErrors(["ExampleSpec"], [generatedPath], "ios"),
      ).toEqual([]);
    },
  );

  it("rejects a library without output", () => {
    expect(
      findCodegenErrors(["ExampleSpec"], ["OtherSpecJSI.h"], "ios"),
    ).toEqual(["Codegen produced no ios output for ExampleSpec."]);
  });
});
