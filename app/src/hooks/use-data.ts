import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {AppStore, RootState} from '../features/store';
import type {DataLayer} from '../sync/data-layer';

export const DataContext = createContext<DataLayer | null>(null);

export function useData(): DataLayer {
  const data = useContext(DataContext);
  if (!data) throw new Error('This needs a DataProvider above it.');
  return data;
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
