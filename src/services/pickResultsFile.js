import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { ResultsFileError } from "../domain/results/ResultsFileError";
import { MAX_FILE_BYTE_COUNT } from "../domain/results/limits";

const BINARY_FILE_NAME = /\.(?:xls[bmx]?|ods|numbers|docx?|odt|pdf|zip|jpe?g|png|hei[cf]|webp)$/i;
// "application/vnd.ms-excel" is absent because Windows also gives that type to CSV files.
const BINARY_MIME_TYPE = /^(?:image\/|video\/|application\/(?:pdf|vnd\.(?:openxml|oasis)))/;

function decodeUtf8(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ResultsFileError("invalidEncoding");
  }
}

async function readText(file, { name, mimeType, size }) {
  if (BINARY_FILE_NAME.test(name ?? "") || BINARY_MIME_TYPE.test(mimeType ?? "")) {
    throw new ResultsFileError("notTextFile");
  }
  // The picker's `size` is null on Android, and 0 on iOS, when the provider does not report it.
  if ((size || file.size) > MAX_FILE_BYTE_COUNT) throw new ResultsFileError("fileTooLarge");
  return decodeUtf8(await file.bytes());
}

/** The copy holds pupils' names. A content URI is never deleted: it would be the user's original. */
function deleteCachedCopy(file) {
  if (!file.uri.startsWith("file:")) return;
  try {
    file.delete();
  } catch {
    // The import must not fail for this: the system eventually clears the cache directory.
  }
}

/**
 * Resolves to the text of the file that the user selects, or `null` if the picker is cancelled.
 * Rejects with a `ResultsFileError` for a file that is refused, or with the native module's error.
 */
export async function pickResultsFile() {
  // Scoring apps give their files inconsistent MIME types, so the picker offers every file.
  const { canceled, assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (canceled) return null;

  const [asset] = assets;
  const file = new File(asset.uri);
  try {
    return await readText(file, asset);
  } finally {
    deleteCachedCopy(file);
  }
}
