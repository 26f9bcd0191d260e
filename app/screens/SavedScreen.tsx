import type {ReactElement} from 'react';
import {Page} from '../components/Page';

export function SavedScreen(): ReactElement {
  return <Page />;
}
