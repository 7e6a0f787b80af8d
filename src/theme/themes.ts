import { type MD3Theme, useTheme } from "react-native-paper";

import { darkPalette, lightPalette, type Palette } from "./palettes";
import { typeScale } from "./typography";

export type AppTheme = MD3Theme & { colors: Palette };

// Not derived from MD3LightTheme: importing it would bundle all of Paper.
const BASE_THEME = {
  version: 3,
  isV3: true,
  roundness: 4,
  animation: { scale: 1 },
  fonts: typeScale,
} as const;

export const lightTheme: AppTheme = {
  ...BASE_THEME,
  dark: false,
  colors: lightPalette,
};

export const darkTheme: AppTheme = {
  ...BASE_THEME,
  dark: true,
  colors: darkPalette,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
