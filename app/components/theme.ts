import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {MANUAL_TEXT_SCALE} from '../services/platform';

const light = {
  background: '#FFFFFF',
  /** Fields, chips and quiet panels. */
  fill: '#F3F4FB',
  /** List rows. */
  card: '#F1F1F3',
  line: '#D9DAE8',
  text: '#1B1B2F',
  muted: '#5C5B94',
  /** Indigo for text and icons. */
  accent: '#4B4DD6',
  /** Solid grounds, each under `onSolid` text. */
  indigo: '#5D5FEE',
  purple: '#7B35BE',
  red: '#C62828',
  onSolid: '#FFFFFF',
  /** Bars of lesser weight; never text. */
  softIndigo: '#7978B5',
  error: '#B3261E',
  warning: '#7A4100',
  warningFill: '#FFF1DC',
};
export type Colors = typeof light;

const dark: Colors = {
  ...light,
  background: '#13131F',
  fill: '#22223A',
  card: '#252533',
  line: '#3C3C58',
  text: '#F1F1F8',
  muted: '#B4B3DD',
  accent: '#ADAEFF',
  error: '#FFB4AB',
  warning: '#FFD399',
  warningFill: '#3D2A10',
};

export const palettes = {light, dark};
export const space = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32};
export const radius = 15;
/** The least size of anything that can be tapped. */
export const TOUCH_SIZE = 48;

// Each weight is a family of its own, named as its file, on every platform.
export const fonts = {regular: 'Pretendard-Regular', bold: 'Pretendard-Bold'};

interface TextType {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const textType = (
  fontFamily: string,
  size: number,
  lineHeight: number,
): TextType => ({
  fontFamily,
  fontSize: size * MANUAL_TEXT_SCALE,
  lineHeight: lineHeight * MANUAL_TEXT_SCALE,
});

export const textTypes = {
  title: textType(fonts.bold, 24, 32),
  heading: textType(fonts.bold, 18, 26),
  strong: textType(fonts.bold, 16, 24),
  body: textType(fonts.regular, 16, 24),
  small: textType(fonts.regular, 14, 20),
  smallStrong: textType(fonts.bold, 14, 20),
};

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const inverse = base.dark ? light : dark;
  const regular = {fontWeight: '400', letterSpacing: 0} as const;
  const anyFont = {...regular, fontFamily: fonts.regular};
  return {
    ...base,
    fonts: {
      ...configureFonts({config: anyFont}),
      bodyLarge: {...regular, ...textTypes.body},
      bodyMedium: {...regular, ...textTypes.body},
      labelLarge: {...regular, ...textTypes.strong},
    },
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.background,
      surface: colors.background,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outlineVariant: colors.line,
      error: colors.error,
      inverseSurface: inverse.fill,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accent,
      elevation: {
        ...base.colors.elevation,
        level1: colors.card,
        level2: colors.fill,
        level3: colors.fill,
      },
    },
  };
}

function navigationTheme(
  base: NavigationTheme,
  colors: Colors,
): NavigationTheme {
  const regular = {fontFamily: fonts.regular, fontWeight: '400'} as const;
  const bold = {fontFamily: fonts.bold, fontWeight: '400'} as const;
  return {
    ...base,
    fonts: {regular, medium: bold, bold, heavy: bold},
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.line,
    },
  };
}

export const libraryThemes = {
  light: {
    paper: paperTheme(MD3LightTheme, light),
    navigation: navigationTheme(DefaultTheme, light),
  },
  dark: {
    paper: paperTheme(MD3DarkTheme, dark),
    navigation: navigationTheme(DarkTheme, dark),
  },
};

/** Read from the system once, as each text and icon would otherwise listen to it. */
export const SchemeContext = createContext<keyof typeof palettes>('light');

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)];
}

/** Makes a hook that gives a style sheet in the colours of the moment. */
export function themed<Styles>(
  create: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {light: create(light), dark: create(dark)};
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

/** The screen's width in points, divided by the user's text scale. */
export function useTextWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / (fontScale * MANUAL_TEXT_SCALE);
}

/** True where text is so large that rows should stack. */
export function useLargeText(): boolean {
  return useTextWidth() < 290;
}
