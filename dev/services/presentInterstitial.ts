import { getElement } from "../getElement";

const DISPLAY_DURATION_MS = 2000;

/** Covers the phone until a click, or for 2 s. */
export async function presentInterstitial(): Promise<void> {
  const overlay = document.createElement("button");
  overlay.className = "interstitial";
  overlay.textContent = "Sample full-screen ad";
  getElement("phone").append(overlay);

  await new Promise((resolve) => {
    overlay.addEventListener("click", resolve);
    setTimeout(resolve, DISPLAY_DURATION_MS);
  });
  overlay.remove();
}
