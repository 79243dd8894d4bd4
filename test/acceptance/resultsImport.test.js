import { screen, within } from "@testing-library/react-native";

import { createRandom } from "../../src/domain/random";
import { pickResultsFile } from "../../src/services/pickResultsFile";
import { selectPickerFile } from "../fakes/selectPickerFile";
import { createClassResults } from "../fixtures/createClassResults";
import { readSampleBytes } from "../fixtures/readSampleFile";
import { SAMPLE_SESSION } from "../fixtures/sampleSession";
import { press, pressInDialog, renderApp } from "../support/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function renderReport(pupilResults = []) {
  const collections = { quizSessions: [SAMPLE_SESSION], pupilResults };
  return renderApp("/quiz/session-1", { collections, pickResultsFile });
}

function listRows() {
  return screen.getAllByTestId("pupil-row").map((row) =>
    within(row)
      .getAllByText(/\w/)
      .map(({ props }) => props.children),
  );
}

test("check 11: a text file with random content is not recognised and changes nothing", async () => {
  const { storage } = await renderReport(createClassResults(SAMPLE_SESSION, [["Léa", "ACBDA"]]));
  const initialRows = listRows();
  const initialValues = new Map(storage.values);
  const random = createRandom(11);
  selectPickerFile(
    Uint8Array.from({ length: 2000 }, (_, index) =>
      index % 40 === 0 ? 10 : random.drawInteger(32, 126),
    ),
    { name: "notes.txt", mimeType: "text/plain" },
  );

  await press("Import");

  expect(screen.getByText("File not recognised")).toBeOnTheScreen();
  await pressInDialog("Close");
  expect(listRows()).toEqual(initialRows);
  expect(storage.values).toEqual(initialValues);
});

test("the bytes of a QCMCam 1 export go through the production picker to the pupils' scores", async () => {
  await renderReport();
  selectPickerFile(readSampleBytes("qcmcam1-complete.csv"));

  await press("Import");

  expect(listRows()).toEqual([
    ["Maël Y.", "Absent"],
    ["Noé X.", "1 / 2", "1 / 2", "0 / 1", "2 / 5"],
    ["Zoé T.", "1 / 2", "2 / 2", "1 / 1", "4 / 5"],
  ]);
});

test("a Windows-1252 file is refused with the advice to save it as CSV UTF-8", async () => {
  await renderReport();
  selectPickerFile(readSampleBytes("invalid-windows-1252.csv"));

  await press("Import");

  expect(
    within(screen.getByTestId("dialog")).getByText(/save it as “CSV UTF-8”/),
  ).toBeOnTheScreen();
});

test("a workbook is refused with the advice to export CSV", async () => {
  await renderReport();
  selectPickerFile(Uint8Array.of(0x50, 0x4b, 3, 4), { name: "resultats.xlsx" });

  await press("Import");

  expect(screen.getByText(/^Export the results as CSV/)).toBeOnTheScreen();
});
