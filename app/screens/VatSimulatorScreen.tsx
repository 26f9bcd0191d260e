import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function VatSimulatorScreen(): ReactElement {
  return <Page />;
}
