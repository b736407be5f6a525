import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './session.slice';

const MOST_COPIES = 150;
/** In characters of JSON. At up to three bytes each, the largest copy fits a 2 MB key. */
const LARGEST_COPY = 600_000;
const ALL_COPIES = 1_200_000;

interface Copy {
  answer: unknown;
  size: number;
  /** Higher is more recent. */
  turn: number;
}

const initialState: Record<string, Copy> = {};

/** The latest answers that screens showed, by cache key, for opening at once and offline. */
export const lastSeenSlice = createSlice({
  name: 'lastSeen',
  initialState,
  reducers: {
    answerSeen(state, {payload: {key, answer}}: PayloadAction<{key: string; answer: unknown}>) {
      delete state[key];
      const size = JSON.stringify(answer).length;
      if (size > LARGEST_COPY) return;
      const newestFirst = Object.entries(state).sort(([, a], [, b]) => b.turn - a.turn);
      state[key] = {answer, size, turn: (newestFirst[0]?.[1].turn ?? 0) + 1};
      let total = size;
      newestFirst.forEach(([other, copy], index) => {
        total += copy.size;
        if (total > ALL_COPIES || index + 1 >= MOST_COPIES) delete state[other];
      });
    },
    answerWithdrawn(state, {payload: key}: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {answerSeen, answerWithdrawn} = lastSeenSlice.actions;
