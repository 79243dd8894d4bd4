export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

export const MAX_PUPIL_COUNT = 500;

/** Android writes an AsyncStorage value above 2 MB, but cannot read it back. */
export const MAX_STORED_BYTE_COUNT = 1800000;
