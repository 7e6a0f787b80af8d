import { screen, within } from "@testing-library/react-native";

export const FAKE_IMAGE_URL = "file:///cache/worksheet.png";

/** `capturedTexts` holds the last captured view's text, in render order. */
export function createFakeImageExporter() {
  const exporter = {
    capturedTexts: [],
    captureImage: jest.fn(async (view) => {
      const element = screen.UNSAFE_root.find((node) => node.instance === view);
      exporter.capturedTexts = within(element)
        .getAllByText(/./, { includeHiddenElements: true })
        .map((text) => String(text.props.children));
      return FAKE_IMAGE_URL;
    }),
    shareImage: jest.fn(async () => {}),
    deleteImages: jest.fn(async () => {}),
  };
  return exporter;
}
