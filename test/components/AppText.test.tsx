import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { AppText } from "../../src/components/AppText";

it("forbids line breaks within Korean words on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");

  render(<AppText>5분 단위 Tocki</AppText>);

  expect(screen.root).toHaveTextContent("5\u2060분 단\u2060위 Tocki");
});

it("selects the native Korean line-break strategy on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  render(<AppText>5분 단위</AppText>);

  expect(screen.getByText("5분 단위")).toHaveProp(
    "lineBreakStrategyIOS",
    "hangul-word",
  );
});
