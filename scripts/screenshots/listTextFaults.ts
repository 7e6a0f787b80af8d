import type { Page } from "@playwright/test";

/** Lists the words that break across lines or are clipped horizontally. */
export function listTextFaults(page: Page): Promise<string[]> {
  return page.locator("#phone").evaluate((root) => {
    const faults: string[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);

    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      // Hidden screens, icons and the capture target need not fit.
      if (textNode.parentElement?.closest("[aria-hidden=true]")) {
        continue;
      }
      let container = textNode.parentElement;
      while (container && getComputedStyle(container).overflowX === "visible") {
        container = container.parentElement;
      }
      const bounds = (container ?? root).getBoundingClientRect();

      for (const { 0: word, index } of (textNode.textContent ?? "").matchAll(
        /[\p{L}\p{N}:]+/gu,
      )) {
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (range.getClientRects().length > 1) {
          faults.push(`"${word}" breaks across lines`);
        } else if (left < bounds.left - 1 || right > bounds.right + 1) {
          faults.push(`"${word}" is clipped`);
        }
      }
    }
    return faults;
  });
}
