import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLocalDate, type LocalDate } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

interface WheelState {
  /** Null while the wheel rests on the current time. */
  selectedDate: LocalDate | null;
  /** Counts jumps to a date, as opposed to turns of the dial, so that the wheel can reset its cursor. */
  jumpCount: number;
}

const initialState: WheelState = { selectedDate: null, jumpCount: 0 };

export const wheelSlice = createSlice({
  name: 'wheel',
  initialState,
  reducers: {
    dateOpened: (state, action: PayloadAction<LocalDate>) => ({
      selectedDate: action.payload,
      jumpCount: state.jumpCount + 1,
    }),
    dateScrubbed: (state, action: PayloadAction<LocalDate>) => void (state.selectedDate = action.payload),
    returnedToNow: (state) => void (state.selectedDate = null),
  },
});

export const { dateScrubbed, returnedToNow } = wheelSlice.actions;

/** Makes the wheel show `date`, unless it already does. */
export function revealDate(date: LocalDate): AppThunk {
  return (dispatch, getState, { services }) => {
    const today = getLocalDate(services.clock.getNow());
    if (date === (getState().wheel.selectedDate ?? today)) return;
    dispatch(date === today ? returnedToNow() : wheelSlice.actions.dateOpened(date));
  };
}
