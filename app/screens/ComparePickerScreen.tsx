import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function ComparePickerScreen(): ReactElement {
  return <Page />;
}
