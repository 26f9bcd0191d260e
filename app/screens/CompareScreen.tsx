import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function CompareScreen(): ReactElement {
  return <Page />;
}
