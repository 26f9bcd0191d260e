import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  useCallback,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {AdSlot} from './components/AdSlot';
import {AppProviders} from './components/AppProviders';
import {BackendAdSlot} from './components/BackendAdSlot';
import {CrashBoundary} from './components/CrashBoundary';
import type {IconName} from './components/Icon';
import {NoticeBar} from './components/Notices';
import {stackOptions, tabOptions} from './components/navigationOptions';
import {TabBarWithAd} from './components/TabBarWithAd';
import {useColors} from './components/theme';
import {useTabsDrawnAhead} from './components/useTabsDrawnAhead';
import type {
  ScreenName,
  ScreenParams,
  ScreenProps,
  TabName,
  TabParams,
} from './models/Routes';
import {createAppStore, type AppStore} from './redux/store';
import {useInstallRegistration} from './redux/useInstallRegistration';
import {useRatesRefresh} from './redux/useRates';
import {CalculatorsScreen} from './screens/CalculatorsScreen';
import {CardViewerScreen} from './screens/CardViewerScreen';
import {ComparePickerScreen} from './screens/ComparePickerScreen';
import {CompareScreen} from './screens/CompareScreen';
import {PayCalculatorScreen} from './screens/PayCalculatorScreen';
import {QaDetailScreen} from './screens/QaDetailScreen';
import {QaListScreen} from './screens/QaListScreen';
import {RareTypesScreen} from './screens/RareTypesScreen';
import {RegionPickerScreen} from './screens/RegionPickerScreen';
import {ReportScreen} from './screens/ReportScreen';
import {SavedScreen} from './screens/SavedScreen';
import {TipsScreen} from './screens/TipsScreen';
import {TradePickerScreen} from './screens/TradePickerScreen';
import {VatSimulatorScreen} from './screens/VatSimulatorScreen';
import {backendApi} from './services/api';

const SCREENS: {[Name in ScreenName]: ComponentType<ScreenProps<Name>>} = {
  RegionPicker: RegionPickerScreen,
  Report: ReportScreen,
  RareTypes: RareTypesScreen,
  TradePicker: TradePickerScreen,
  Compare: CompareScreen,
  ComparePicker: ComparePickerScreen,
  Calculators: CalculatorsScreen,
  PayCalculator: PayCalculatorScreen,
  VatSimulator: VatSimulatorScreen,
  Tips: TipsScreen,
  CardViewer: CardViewerScreen,
  QaList: QaListScreen,
  QaDetail: QaDetailScreen,
  Saved: SavedScreen,
};

const REPORT_SCREENS = [
  'Report',
  'RareTypes',
  'TradePicker',
  'Compare',
  'ComparePicker',
] as const;
const CALCULATOR_SCREENS = ['PayCalculator', 'VatSimulator'] as const;
const LIST_TABS = ['SavedTab', 'QaTab', 'TipsTab'] as const;

/** Each tab's stack, first screen first. Saved opens its items in place. */
export const TABS: Record<TabName, {icon: IconName; screens: ScreenName[]}> = {
  MarketTab: {
    icon: 'storefront-outline',
    screens: ['RegionPicker', ...REPORT_SCREENS],
  },
  CalculatorsTab: {
    icon: 'calculator-variant-outline',
    screens: ['Calculators', ...CALCULATOR_SCREENS],
  },
  TipsTab: {icon: 'lightbulb-on-outline', screens: ['Tips', 'CardViewer']},
  QaTab: {icon: 'comment-question-outline', screens: ['QaList', 'QaDetail']},
  SavedTab: {
    icon: 'bookmark-multiple-outline',
    screens: [
      'Saved',
      ...REPORT_SCREENS,
      ...CALCULATOR_SCREENS,
      'CardViewer',
      'QaDetail',
    ],
  },
};

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

const CrashLayout = ({children}: {children: ReactElement}): ReactElement => (
  <CrashBoundary>{children}</CrashBoundary>
);

function TabStack({route}: {route: {name: TabName}}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={CrashLayout}>
        {TABS[route.name].screens.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name] as ComponentType}
            options={{title: t(`titles.${name}`)}}
          />
        ))}
      </Stack.Navigator>
      <NoticeBar />
    </>
  );
}

function TabNavigator({Slot}: {Slot: AdSlot}): ReactElement {
  const {t} = useTranslation();
  const {muted} = useColors();
  useInstallRegistration();
  useRatesRefresh();
  useTabsDrawnAhead(LIST_TABS);
  const tabBar = useCallback(
    (bar: BottomTabBarProps) => (
      <TabBarWithAd {...bar} Slot={Slot} adFreeScreens={CALCULATOR_SCREENS} />
    ),
    [Slot],
  );
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenOptions={{tabBarInactiveTintColor: muted}}>
      {(Object.keys(TABS) as TabName[]).map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabStack}
          options={tabOptions(t(`tabs.${name}`), TABS[name].icon)}
        />
      ))}
    </Tabs.Navigator>
  );
}

interface Props {
  /** Tests pass a store built on a fake API. */
  appStore?: AppStore;
  adSlot?: AdSlot;
}

export default function App({
  appStore,
  adSlot = BackendAdSlot,
}: Props): ReactElement {
  const [store] = useState(() => appStore ?? createAppStore(backendApi));
  return (
    <AppProviders appStore={store}>
      <TabNavigator Slot={adSlot} />
    </AppProviders>
  );
}
