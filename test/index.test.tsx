import { open } from "@op-engineering/op-sqlite";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

import { waitForRootLayout } from "./support/renderApp";
import { openEmptyDatabase } from "./support/testDatabase";

jest.mock("@dr.pogodin/react-native-fs", () => ({
  exists: async () => false,
  mkdir: async () => {},
}));
jest.mock("@op-engineering/op-sqlite", () => ({ open: jest.fn() }));
jest.mock("react-native-localize", () => ({
  getLocales: () => [{ languageCode: "en" }],
  uses24HourClock: () => false,
}));
jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-view-shot", () => ({}));

it("registers a component named Tocki that reaches Home through the device services", async () => {
  const database = await openEmptyDatabase();
  open.mockReturnValue({
    executeSync: (statement, parameters) => ({
      rows: database.executeSql(statement, parameters),
    }),
  });
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.useFakeTimers();

  require("../index");
  const [appName, getComponent] = registerComponent.mock.lastCall;
  const RootComponent = getComponent();
  render(<RootComponent />);
  await waitForRootLayout();

  expect(appName).toBe("Tocki");
  expect(screen.getByText("No sets yet — make your first one")).toBeVisible();
});
