import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

import { darkPalette, lightPalette, type Palette } from "./palettes";
import { typeScale } from "./typography";

export type AppTheme = MD3Theme & { colors: Palette };

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  colors: lightPalette,
  fonts: typeScale,
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  colors: darkPalette,
  fonts: typeScale,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
