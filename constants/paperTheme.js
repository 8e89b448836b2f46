import { MD3LightTheme } from "react-native-paper";
import { colors, radius } from "./tokens";

export const paperTheme = {
  ...MD3LightTheme,
  roundness: radius.tile,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
  },
};
