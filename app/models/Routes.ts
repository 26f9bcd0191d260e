import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Place} from './Place';

export type ScreenParams = {
  RegionPicker: undefined;
  Report: Place;
  RareTypes: Place;
  TradePicker: undefined;
  Compare: undefined;
  ComparePicker: undefined;
  Calculators: undefined;
  PayCalculator: {recordId: string} | undefined;
  VatSimulator: {recordId: string} | undefined;
  Tips: undefined;
  CardViewer: {tipId: string};
  QaList: undefined;
  QaDetail: {qaId: string};
  Saved: undefined;
};
export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export type TabName =
  'MarketTab' | 'CalculatorsTab' | 'TipsTab' | 'QaTab' | 'SavedTab';
export type TabParams = Record<
  TabName,
  NavigatorScreenParams<ScreenParams> | undefined
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams, TabParams {}
  }
}
