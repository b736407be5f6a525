import {useEffect, useState, type PropsWithChildren, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {MediaContext} from '../components/media.context';
import type {DataLayer} from '../sync/data-layer';
import {useCatchingUp, useRetryToast} from './use-catching-up';
import {DataContext} from './use-data';
import {usePrivateMedia} from './use-private-media';

function Running({children}: PropsWithChildren) {
  useCatchingUp();
  useRetryToast();
  return <MediaContext value={usePrivateMedia()}>{children}</MediaContext>;
}

interface DataProviderProps extends PropsWithChildren {
  data: DataLayer;
  /** Shown until storage has been read. */
  fallback?: ReactNode;
}

export function DataProvider({data, fallback, children}: DataProviderProps) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void data.ready.then(() => setReady(true));
  }, [data]);
  return (
    <DataContext value={data}>
      <Provider store={data.store}>{ready ? <Running>{children}</Running> : fallback}</Provider>
    </DataContext>
  );
}
