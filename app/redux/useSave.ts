import type {UnknownAction} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotify} from '../components/Notices';
import {useServices} from './hooks';

/**
 * Applies a change to the user's records and writes it at once. Resolves to
 * whether it is stored; if not, the user is told and offered another try.
 */
export function useSave(): (change: UnknownAction) => Promise<boolean> {
  const {store, persistor, records} = useServices();
  const notify = useNotify();
  const {t} = useTranslation(['common', 'content']);

  return useCallback(
    change => {
      async function write(): Promise<boolean> {
        await persistor.flush();
        const written = await records.settle();
        if (!written) {
          notify({
            message: t(
              records.overLimit
                ? 'content:saved.overLimit'
                : 'storage.writeFailed',
            ),
            action: {label: t('retry'), onPress: write},
            durationMs: 10_000,
          });
        }
        return written;
      }
      store.dispatch(change);
      return write();
    },
    [store, persistor, records, notify, t],
  );
}
