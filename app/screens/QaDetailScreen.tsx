import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function QaDetailScreen(): ReactElement {
  return <Page />;
}
