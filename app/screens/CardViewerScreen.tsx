import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function CardViewerScreen(): ReactElement {
  return <Page />;
}
