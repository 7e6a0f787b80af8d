import { getPackageDirectories } from "../../scripts/bundle/metroBundle";

describe("getPackageDirectories", () => {
  it.each([
    "node_modules/react",
    "node_modules/@babel/runtime",
    "node_modules/react-native-paper/node_modules/color",
  ])("returns %s once for its modules", (directory) => {
    expect(
      getPackageDirectories([
        `${directory}/index.js`,
        `${directory}/lib/module.js`,
      ]),
    ).toEqual([directory]);
  });

  it("ignores the app's own modules", () => {
    expect(getPackageDirectories(["index.js", "src/app/App.tsx"])).toEqual([]);
  });
});
