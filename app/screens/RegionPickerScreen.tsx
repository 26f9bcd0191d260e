import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function RegionPickerScreen(): ReactElement {
  return <Page />;
}
