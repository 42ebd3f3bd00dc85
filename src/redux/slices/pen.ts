import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MARK_COLORS, MARK_WIDTHS } from '../../../core/marks/model';

export type Tool = 'point' | 'stroke' | 'arrow' | 'text' | 'eraser';

export const leavesMark = (tool: Tool) => tool !== 'point' && tool !== 'eraser';

/** The tool in hand, wherever marks are drawn. */
export const penSlice = createSlice({
  name: 'pen',
  initialState: {
    tool: 'stroke' as Tool,
    color: MARK_COLORS.Yellow,
    width: MARK_WIDTHS.Medium,
    optionsOpen: false,
  },
  reducers: {
    /** Picking the active tool again opens or closes its colours and widths. */
    toolPicked(state, { payload: tool }: PayloadAction<Tool>) {
      state.optionsOpen =
        tool === state.tool && leavesMark(tool) && !state.optionsOpen;
      state.tool = tool;
    },
    colorPicked(state, { payload }: PayloadAction<string>) {
      state.color = payload;
    },
    widthPicked(state, { payload }: PayloadAction<number>) {
      state.width = payload;
    },
    penLowered(state) {
      state.optionsOpen = false;
    },
  },
});

export const { toolPicked, colorPicked, widthPicked, penLowered } =
  penSlice.actions;
