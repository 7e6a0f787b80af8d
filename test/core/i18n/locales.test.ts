import en from "../../../src/core/i18n/locales/en.json";
import ko from "../../../src/core/i18n/locales/ko.json";

function listMessages(resource, prefix = "") {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

it("has the same keys in Korean, which has no singular form", () => {
  const expectedKeys = listMessages(en)
    .map(([key]) => key)
    .filter((key) => !key.endsWith("_one"));

  expect(listMessages(ko).map(([key]) => key)).toEqual(expectedKeys);
});

it("has no Korean particle whose form depends on a preceding placeholder", () => {
  const messages = listMessages(ko).filter(([, text]) =>
    /\}\}[이가은는을를와과으로예]/.test(text),
  );

  expect(messages).toEqual([]);
});

it("selects Korean plural keys on an engine without Intl.PluralRules", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const { createI18n } = require("../../../src/core/i18n/createI18n");

  const text = createI18n("ko").t("common.questionCount", { count: 1 });

  Intl.PluralRules = PluralRules;
  expect(text).toBe("1문제");
});
