import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function TipsScreen(): ReactElement {
  return <Page />;
}
