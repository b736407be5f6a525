import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Failure} from '../utils/failure';
import {answerSeen} from './last-seen.slice';

interface ConnectionState {
  online: boolean;
  /** Rises whenever what was read from the server may be out of date. */
  revision: number;
  /** The first read to fail since one last worked, so that an outage brings one toast. */
  failedRead?: Failure;
}

const initialState: ConnectionState = {online: true, revision: 0};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachChanged(state, {payload}: PayloadAction<boolean>) {
      state.online = payload;
    },
    wentStale(state) {
      state.revision += 1;
    },
    readFailed(state, {payload}: PayloadAction<Failure>) {
      state.failedRead ??= payload;
    },
    readsRetried(state) {
      state.revision += 1;
      state.failedRead = undefined;
    },
  },
  extraReducers: builder =>
    builder.addCase(answerSeen, state => {
      state.failedRead = undefined;
    }),
});

export const {reachChanged, wentStale, readFailed, readsRetried} = connectionSlice.actions;
