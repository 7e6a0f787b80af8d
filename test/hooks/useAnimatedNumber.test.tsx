import { renderHook } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { AccessibilityInfo, Animated } from "react-native";

import { useAnimatedNumber } from "../../src/hooks/useAnimatedNumber";
import { advanceTime } from "../support/systemEvents";

it.each([
  [false, 900],
  [true, 0],
])(
  "with reduced motion %s animates for %i ms",
  async (isReducedMotion, duration) => {
    jest.useFakeTimers();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(
      isReducedMotion,
    );
    const timingSpy = jest.spyOn(Animated, "timing");
    const store = createStore();

    renderHook(
      () => useAnimatedNumber(1, { initialValue: 0, durationMs: 900 }),
      {
        wrapper: ({ children }) => (
          <Provider store={store}>{children}</Provider>
        ),
      },
    );
    await advanceTime(0);

    expect(timingSpy.mock.lastCall[1]).toMatchObject({ toValue: 1, duration });
  },
);
