import { sessionResultsRemoved } from "./pupilResultsSlice";
import { sessionDeleted } from "./quizSessionsSlice";
import { dispatchAndSave } from "./storageStatusSlice";

/**
 * Deletes a quiz, and resolves to whether the deletion was stored. The session is removed only after
 * its results are removed from storage, so that no pupil's name remains without a quiz to reach it.
 */
export const deleteQuiz = (sessionId) => async (dispatch) =>
  (await dispatch(dispatchAndSave(sessionResultsRemoved(sessionId), ["pupilResults"]))) &&
  dispatch(dispatchAndSave(sessionDeleted(sessionId), ["quizSessions"]));
