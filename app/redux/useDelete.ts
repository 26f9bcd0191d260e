import type {UnknownAction} from '@reduxjs/toolkit';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotify} from '../components/Notices';
import type {LocalRecord} from '../models/LocalRecord';
import {useSave} from './useSave';

const UNDO_MS = 5000;

interface RecordActions<Item> {
  put: (item: Item) => UnknownAction;
  remove: (id: string) => UnknownAction;
}

export type DeleteRecord = <Item extends LocalRecord>(
  actions: RecordActions<Item>,
  item: Item,
) => void;

/**
 * Deletes a record at once and offers Undo. A deletion made while the offer
 * stands joins it, so that a quick second one never strands the first.
 */
export function useDelete(): DeleteRecord {
  const save = useSave();
  const notify = useNotify();
  const {t} = useTranslation('content');
  const offer = useRef({until: 0, restores: [] as UnknownAction[]});

  return useCallback(
    (actions, item) => {
      const now = Date.now();
      const earlier = now < offer.current.until ? offer.current.restores : [];
      const restores = [...earlier, actions.put(item)];
      offer.current = {until: now + UNDO_MS, restores};
      notify({
        message: t('saved.deleted', {count: restores.length}),
        durationMs: UNDO_MS,
        action: {
          label: t('saved.undo'),
          onPress() {
            offer.current = {until: 0, restores: []};
            restores.forEach(restore => save(restore));
          },
        },
      });
      void save(actions.remove(item.id));
    },
    [save, notify, t],
  );
}
