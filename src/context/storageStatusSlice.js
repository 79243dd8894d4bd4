import { createSlice } from "@reduxjs/toolkit";

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState: { hasUnreadableData: false, unsavedCollections: {}, failureCount: 0 },
  reducers: {
    writeFailed(status, { payload: collectionName }) {
      status.unsavedCollections[collectionName] = true;
      status.failureCount += 1;
    },
    writeSucceeded(status, { payload: collectionName }) {
      delete status.unsavedCollections[collectionName];
    },
    unreadableDataDiscarded(status) {
      status.hasUnreadableData = false;
    },
  },
});

export const { writeFailed, writeSucceeded, unreadableDataDiscarded } = storageStatusSlice.actions;

export const selectHasUnreadableData = (state) => state.storageStatus.hasUnreadableData;
export const selectWriteFailureCount = (state) => state.storageStatus.failureCount;
export const selectIsUnsaved = (state, collectionName) =>
  collectionName in state.storageStatus.unsavedCollections;

/** Writes every collection whose last write failed. */
export const retryFailedWrites = () => (_dispatch, _getState, persistence) =>
  persistence.retryFailedWrites();

/** Removes the data that could not be read, and resolves to whether that succeeded. */
export const discardUnreadableData = () => async (dispatch, _getState, persistence) => {
  const isDiscarded = await persistence.discardUnreadableData();
  if (isDiscarded) dispatch(unreadableDataDiscarded());
  return isDiscarded;
};

/** Dispatches `action`, and resolves to whether every one of `collectionNames` is then stored. */
export const dispatchAndSave =
  (action, collectionNames) => async (dispatch, _getState, persistence) => {
    dispatch(action);
    const outcomes = await Promise.all(collectionNames.map(persistence.waitForWrite));
    return outcomes.every(Boolean);
  };
