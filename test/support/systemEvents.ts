import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, BackHandler, PixelRatio, StyleSheet } from "react-native";

// Events that the operating system or the native renderer sends on a phone.

let backListeners = [];
let appStateListeners = [];

function addListener(listeners, listener) {
  listeners.push(listener);
  return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
}

export function captureSystemListeners() {
  backListeners = [];
  appStateListeners = [];
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_type, listener) =>
      addListener(backListeners, listener),
    );
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_type, listener) =>
      addListener(appStateListeners, listener),
    );
}

/** Flushes pending promises and renders, then advances the timers. */
export async function advanceTime(durationMs) {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressHardwareBack() {
  await act(async () =>
    [...backListeners].reverse().some((listener) => listener()),
  );
  await advanceTime(500);
}

export async function returnToForeground() {
  await act(async () =>
    appStateListeners.forEach((listener) => listener("active")),
  );
}

export function resizeWindow(width, height) {
  fireEvent(screen.UNSAFE_getByType("RNCSafeAreaProvider"), "insetsChange", {
    nativeEvent: {
      frame: { x: 0, y: 0, width, height },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  });
}

/** Returns the view that is 2480 × 3508 physical pixels large, if it is mounted. */
export function queryCaptureTarget() {
  const [target] = screen.UNSAFE_root.findAll((node) => {
    const style = node.type === "View" && StyleSheet.flatten(node.props.style);
    return (
      style?.width === 2480 / PixelRatio.get() &&
      style?.height === 3508 / PixelRatio.get()
    );
  });
  return target ?? null;
}

export async function layOutCaptureTarget() {
  fireEvent(queryCaptureTarget(), "layout");
  await advanceTime(100);
}
