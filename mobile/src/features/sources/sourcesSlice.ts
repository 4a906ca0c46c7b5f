import { createSlice } from '@reduxjs/toolkit';

export const sourcesSlice = createSlice({ name: 'sources', initialState: {}, reducers: {} });
