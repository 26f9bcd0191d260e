import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {AppDispatch, AppState, AppStore} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export const ServicesContext = createContext<AppStore | null>(null);

/** The backend's API and the phone's storage. */
export function useServices(): AppStore {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs AppProviders above it');
  }
  return services;
}
