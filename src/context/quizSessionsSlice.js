import { createSelector, createSlice } from "@reduxjs/toolkit";

import { selectPupilResults } from "./pupilResultsSlice";

function findSession(sessions, sessionId) {
  return sessions.find(({ id }) => id === sessionId);
}

export const quizSessionsSlice = createSlice({
  name: "quizSessions",
  initialState: [],
  reducers: {
    /** Ignores a repeated `id`, so that a double tap creates one session. */
    sessionCreated(sessions, { payload: { id, classLabel, createdAt, topics, questionIds } }) {
      if (findSession(sessions, id)) return;
      sessions.push({
        id,
        classLabel,
        createdAt,
        topics,
        questionIds,
        status: "draft",
        currentQuestionIndex: 0,
        shownQuestionCount: 0,
      });
    },
    questionShown(sessions, { payload: { sessionId, questionIndex } }) {
      const session = findSession(sessions, sessionId);
      session.status = "running";
      session.currentQuestionIndex = questionIndex;
      session.shownQuestionCount = Math.max(session.shownQuestionCount, questionIndex + 1);
    },
    sessionFinished(sessions, { payload: sessionId }) {
      findSession(sessions, sessionId).status = "finished";
    },
    sessionDeleted: (sessions, { payload: sessionId }) =>
      sessions.filter(({ id }) => id !== sessionId),
  },
});

export const { sessionCreated, questionShown, sessionFinished, sessionDeleted } =
  quizSessionsSlice.actions;

export const selectSession = (state, sessionId) => findSession(state.quizSessions, sessionId);

export const selectSessionsNewestFirst = createSelector(
  [(state) => state.quizSessions],
  (sessions) => [...sessions].reverse(),
);

const selectResultCounts = createSelector([selectPupilResults], (results) => {
  const counts = new Map();
  for (const { sessionId } of results) counts.set(sessionId, (counts.get(sessionId) ?? 0) + 1);
  return counts;
});

export const selectResultCount = (state, sessionId) =>
  selectResultCounts(state).get(sessionId) ?? 0;
