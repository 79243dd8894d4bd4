import { createSlice } from "@reduxjs/toolkit";

export const quizSessionsSlice = createSlice({
  name: "quizSessions",
  initialState: [],
  reducers: {
    sessionDeleted: (sessions, { payload: sessionId }) =>
      sessions.filter(({ id }) => id !== sessionId),
  },
});

export const { sessionDeleted } = quizSessionsSlice.actions;

export const selectSession = (state, sessionId) =>
  state.quizSessions.find(({ id }) => id === sessionId);
