import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector, useServices} from './hooks';
import {install} from './slices/install';

const RETRY_MS = 15_000;
const LONGEST_WAIT_MS = 10 * 60_000;

/** Registers this install in the background, trying until it succeeds once. */
export function useInstallRegistration(): void {
  const {api} = useServices();
  const dispatch = useAppDispatch();
  const {deviceId, registered} = useAppSelector(state => state.install);
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    if (registered) {
      return;
    }
    const timer = setTimeout(
      () =>
        api.registerInstall(deviceId).then(
          () => dispatch(install.actions.markRegistered()),
          () => setFailures(failures + 1),
        ),
      Math.min(RETRY_MS * failures ** 2, LONGEST_WAIT_MS),
    );
    return () => clearTimeout(timer);
  }, [api, dispatch, deviceId, registered, failures]);
}
