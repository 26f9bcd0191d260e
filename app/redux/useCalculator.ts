import {useState} from 'react';
import type {CalcRecord} from '../models/CalcRecord';
import {useServices} from './hooks';

/** The record as it was when the screen opened, whatever becomes of it. */
export function useCalcRecord<Kind extends CalcRecord['kind']>(
  kind: Kind,
  id: string | undefined,
): Extract<CalcRecord, {kind: Kind}> | undefined {
  const {store} = useServices();
  const [record] = useState(() =>
    store
      .getState()
      .calcRecords.items.find(
        (item): item is Extract<CalcRecord, {kind: Kind}> =>
          item.id === id && item.kind === kind,
      ),
  );
  return record;
}
