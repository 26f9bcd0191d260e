import {defaultTheme, type RaThemeOptions} from 'react-admin';

/** The app's palette, with the fonts of the editor's own computer. */
export const theme: RaThemeOptions = {
  ...defaultTheme,
  palette: {
    primary: {main: '#4B4DD6'},
    secondary: {main: '#4B4DD6'},
    background: {default: '#F3F4FB'},
  },
  components: {
    ...defaultTheme.components,
    MuiTableCell: {styleOverrides: {root: {wordBreak: 'keep-all'}}},
    RaSimpleFormIterator: {
      // By default a row's move and remove buttons show only under the mouse.
      styleOverrides: {
        root: {'& .RaSimpleFormIterator-action': {visibility: 'visible'}},
      },
    },
  },
  shape: {borderRadius: 8},
  typography: {
    fontFamily:
      "system-ui, 'Apple SD Gothic Neo', 'Malgun Gothic', 'Noto Sans CJK KR', sans-serif",
    button: {textTransform: 'none', fontWeight: 700},
  },
};
