import { expect } from "@playwright/test";
import axe from "axe-core";

import { runScenario, SCENARIOS } from "../../scripts/browser/scenarios";
import { test } from "./previewTest";

async function listSeriousViolations(page) {
  const { violations } = await page.evaluate("axe.run()");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test.describe(name, () => {
    // React logs every error that a boundary catches.
    test.use({ expectsConsoleErrors: name === "error-render" });

    test("has no serious accessibility violation in either theme", async ({
      page,
    }) => {
      await runScenario(page, scenario, "en");
      await page.addScriptTag({ content: axe.source });

      for (const colorScheme of ["light", "dark"]) {
        await page.emulateMedia({ colorScheme });
        // Paper animates background colours for 150 ms in a browser.
        await page.waitForTimeout(400);
        expect(await listSeriousViolations(page)).toEqual([]);
      }
    });
  });
}
