import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function CalculatorsScreen(): ReactElement {
  return <Page />;
}
