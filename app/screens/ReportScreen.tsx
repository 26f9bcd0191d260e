import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function ReportScreen(): ReactElement {
  return <Page />;
}
