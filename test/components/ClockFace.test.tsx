import { render, screen } from "@testing-library/react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { parseTime } from "../../dev/sampleData/sampleRecords";
import { ClockFace } from "../../src/components/clock/ClockFace";
import { lightPalette } from "../../src/theme/palettes";

function renderClock(time, options?) {
  render(
    <ClockFace
      time={parseTime(time)}
      size={200}
      palette={lightPalette}
      {...options}
    />,
  );
}

/** Returns the hands in paint order. */
function measureHands() {
  return screen
    .UNSAFE_getAllByType(Line)
    .map(({ props: { x1, y1, x2, y2, strokeWidth } }) => ({
      angle: ((Math.atan2(x2 - x1, y1 - y2) * 180) / Math.PI + 360) % 360,
      length: Math.hypot(x2 - x1, y2 - y1),
      width: strokeWidth,
    }));
}

it.each([
  ["3:55", 117.5, 330],
  ["12:30", 15, 180],
  ["7:23", 221.5, 138],
])("draws %s with the hands at %d° and %d°", (time, hourAngle, minuteAngle) => {
  renderClock(time);

  expect(measureHands().map(({ angle }) => angle)).toEqual([
    expect.closeTo(hourAngle, 1),
    expect.closeTo(minuteAngle, 1),
  ]);
});

it("shows both hands at 12:00", () => {
  renderClock("12:00");

  const [lowerHand, upperHand] = measureHands();

  expect(lowerHand.width).toBeGreaterThan(2 * upperHand.width);
  expect(upperHand.length).toBeGreaterThan(1.5 * lowerHand.length);
});

it("has at most 12 SVG elements with every option on", () => {
  renderClock("3:55", {
    showMinuteNumbers: true,
    highlightHour: true,
    highlightMinutes: true,
  });

  const elements = screen.UNSAFE_root.findAll(({ type }) =>
    [Svg, Circle, Line, Path].includes(type),
  );

  expect(elements.length).toBeLessThanOrEqual(12);
});
