/**
 * The refusal of a results file. `code` names the cause, and `details` locates it: `rowNumber`,
 * `columnNumber` and `questionNumber` start at 1. docs/results-files.md lists the codes.
 */
export class ResultsFileError extends Error {
  constructor(code, details = {}) {
    super(`Results file refused with code "${code}".`);
    this.name = "ResultsFileError";
    this.code = code;
    this.details = details;
  }
}
