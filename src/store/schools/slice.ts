import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An invite whose link was opened on this device and that has not been answered. */
export interface PendingInvite {
  token: string;
  /** The e-mail sign-in link that carried the token. */
  link: string;
}

interface SchoolsState {
  pendingInvite: PendingInvite | null;
}

const initialState: SchoolsState = { pendingInvite: null };

const slice = createSlice({
  name: 'schools',
  initialState,
  reducers: {
    pendingInviteChanged(state, { payload }: PayloadAction<PendingInvite | null>) {
      state.pendingInvite = payload;
    },
  },
  selectors: {
    selectPendingInvite: (state) => state.pendingInvite,
  },
});

export const { pendingInviteChanged } = slice.actions;
export const { selectPendingInvite } = slice.selectors;
export const schoolsReducer = slice.reducer;
