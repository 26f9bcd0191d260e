import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function RareTypesScreen(): ReactElement {
  return <Page />;
}
