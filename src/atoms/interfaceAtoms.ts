import type { ParseKeys } from "i18next";
import { atom } from "jotai";
import { AccessibilityInfo } from "react-native";

/** The translation key of the snackbar's message; null hides the snackbar. */
export const snackbarMessageAtom = atom<ParseKeys | null>(null);

export const isDialogOpenAtom = atom(false);

export const isReducedMotionAtom = atom(false);

isReducedMotionAtom.onMount = (setIsReducedMotion) => {
  AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
  const subscription = AccessibilityInfo.addEventListener(
    "reduceMotionChanged",
    setIsReducedMotion,
  );
  return () => subscription.remove();
};
