import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from './Icon';
import {fonts, TOUCH_SIZE} from './theme';

export const stackOptions: NativeStackNavigationOptions = {
  headerTitleStyle: {fontFamily: fonts.bold, fontSize: 20},
  headerBackButtonDisplayMode: 'minimal',
};

export function tabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarAccessibilityLabel: title,
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarItemStyle: styles.tab,
    tabBarLabelStyle: styles.label,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

const styles = StyleSheet.create({
  // Sized by their labels, so that the longest fits on a 320-point screen.
  tab: {flexGrow: 1, flexBasis: 'auto', minWidth: TOUCH_SIZE},
  label: {fontSize: 13, lineHeight: 16},
});
