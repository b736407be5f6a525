import {configureStore, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {KeyValueStorage} from '../device/device';
import {api} from '../services/api';
import type {Client} from '../services/client';
import type {DataDevice} from '../services/transport';
import {cartsSlice} from './carts.slice';
import {connectionSlice} from './connection.slice';
import {createEntryStorage} from './entry-storage';
import {lastSeenSlice} from './last-seen.slice';
import {outboxSlice} from './outbox.slice';
import {preferencesSlice} from './preferences.slice';
import {sessionSlice} from './session.slice';

export function createStore(device: DataDevice, client: Client) {
  function persisted<State>(
    {name: key, reducer}: {name: string; reducer: Reducer<State>},
    place: KeyValueStorage,
    options: {version: number; whitelist?: string[]},
  ) {
    const storage = createEntryStorage(place, `${key}.v${options.version}/`, error =>
      device.crashReports?.reportError(error),
    );
    // With a time-out, redux-persist would take a slow read for an empty one.
    const config = {...options, key, storage, timeout: 0, serialize: false, deserialize: false};
    return {storage, reducer: persistReducer(config, reducer)};
  }

  const {durableStorage, cacheStorage} = device;
  const outbox = persisted(outboxSlice, durableStorage, {version: 1});

  const store = configureStore({
    reducer: {
      outbox: outbox.reducer,
      carts: persisted(cartsSlice, durableStorage, {version: 1}).reducer,
      preferences: persisted(preferencesSlice, durableStorage, {version: 1}).reducer,
      session: persisted(sessionSlice, cacheStorage, {version: 1, whitelist: ['user']}).reducer,
      lastSeen: persisted(lastSeenSlice, cacheStorage, {version: 1}).reducer,
      connection: connectionSlice.reducer,
      [api.reducerPath]: api.reducer,
    },
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: client},
        // Both walk every stored answer on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });

  const persistor = persistStore(store);
  const restored = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

  return {...store, persistor, restored, outboxStorage: outbox.storage};
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
