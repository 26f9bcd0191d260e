import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function PayCalculatorScreen(): ReactElement {
  return <Page />;
}
