import { colors } from './theme';

/** Our colours under the names of Material's roles, laid over Paper's default theme. */
export const paperTheme = {
  colors: {
    primary: colors.ink,
    onSurface: colors.ink,
    surfaceVariant: colors.hairline,
    surfaceDisabled: colors.disabled,
    outlineVariant: colors.hairline,
    backdrop: `${colors.ink}80`,
    error: colors.danger,
  },
};

/** For a part whose animation would show nothing, or would run on every tick of a clock. */
export const withoutAnimation = { animation: { scale: 0 } };
