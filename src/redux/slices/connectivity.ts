import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'online',
  initialState: true,
  reducers: {
    onlineChanged: (_, { payload }: PayloadAction<boolean>) => payload,
  },
});

export const { onlineChanged } = connectivitySlice.actions;
