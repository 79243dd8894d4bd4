import { createSlice } from "@reduxjs/toolkit";

export const juniperGameSlice = createSlice({
  name: "juniperGame",
  initialState: null,
  reducers: {},
});
