import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function TradePickerScreen(): ReactElement {
  return <Page />;
}
