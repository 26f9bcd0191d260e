import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function QaListScreen(): ReactElement {
  return <Page />;
}
