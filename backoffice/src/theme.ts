import { createTheme } from '@mui/material';
import { lightColors } from '../../src/theme/colors';

export const colors = lightColors;

export const BANNER_GRADIENT = `linear-gradient(160deg, ${colors.bannerStart}, ${colors.bannerEnd})`;

/** Keeps the line breaks of user-written text, and wraps long words. */
export const PLAIN_TEXT_STYLE = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } as const;

export const theme = createTheme({
  palette: {
    primary: { main: colors.primary },
    error: { main: colors.danger },
    success: { main: colors.success },
    warning: { main: colors.warning },
    info: { main: colors.primary },
    background: { default: colors.background, paper: colors.surface },
    text: { primary: colors.text, secondary: colors.textSecondary },
    divider: colors.divider,
  },
  // The menu stays open from `lg`, the narrowest window in which every table fits beside it.
  breakpoints: { values: { xs: 0, sm: 600, md: 900, lg: 1120, xl: 1536 } },
  shape: { borderRadius: 8 },
  typography: {
    h1: { fontSize: 26, lineHeight: '32px', fontWeight: 700, letterSpacing: 0 },
    h2: { fontSize: 17, lineHeight: '22px', fontWeight: 700, letterSpacing: 0 },
    h3: { fontSize: 15, lineHeight: '21px', fontWeight: 700 },
    body1: { fontSize: 15 },
    caption: { fontSize: 13, lineHeight: '18px', letterSpacing: 0 },
    button: { textTransform: 'none', letterSpacing: 0 },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: {
        // Keeps a focused input clear of the editors' sticky footer.
        html: { scrollPaddingBottom: 120 },
        '@page': { margin: '16mm' },
      },
    },
    MuiButtonBase: {
      styleOverrides: {
        root: { '&.Mui-focusVisible': { outline: `2px solid ${colors.text}`, outlineOffset: 1 } },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: { root: { whiteSpace: 'nowrap' }, sizeMedium: { minHeight: 40 } },
    },
    MuiCard: {
      defaultProps: { variant: 'outlined' },
      styleOverrides: { root: { borderRadius: 16 } },
    },
    MuiDialog: { styleOverrides: { paper: { borderRadius: 16 } } },
    MuiDialogTitle: { styleOverrides: { root: { fontSize: 19, fontWeight: 700 } } },
    MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 20px' } } },
    MuiAlert: {
      styleOverrides: {
        root: {
          borderRadius: 12,
          variants: [
            { props: { severity: 'warning' }, style: { backgroundColor: colors.warningTint } },
            { props: { severity: 'error' }, style: { backgroundColor: colors.dangerTint } },
          ],
        },
      },
    },
    MuiTextField: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    MuiFormControl: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { backgroundColor: colors.surface },
        notchedOutline: { borderColor: colors.inputBorder },
      },
    },
    MuiFormHelperText: {
      styleOverrides: {
        root: {
          lineHeight: 1.3,
          marginTop: 3,
          marginBottom: 16,
          '&.Mui-disabled': { color: colors.textSecondary },
        },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: colors.divider },
        sizeSmall: { padding: '12px 16px' },
        head: { color: colors.textSecondary, fontSize: 13, whiteSpace: 'nowrap' },
      },
    },
  },
});
