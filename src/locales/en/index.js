import activities from "./activities.json";
import collatz from "./collatz.json";
import common from "./common.json";
import divisorGame from "./divisorGame.json";
import fractions from "./fractions.json";
import games from "./games.json";
import gears from "./gears.json";
import juniper from "./juniper.json";
import primeGame from "./primeGame.json";
import questions from "./questions.json";
import quiz from "./quiz.json";
import report from "./report.json";
import resultsFile from "./resultsFile.json";
import settings from "./settings.json";
import sieve from "./sieve.json";
import steps from "./steps.json";
import toolbox from "./toolbox.json";

export const en = {
  activities,
  collatz,
  common,
  divisorGame,
  fractions,
  games,
  gears,
  juniper,
  primeGame,
  questions,
  quiz,
  report,
  resultsFile,
  settings,
  sieve,
  steps,
  toolbox,
};
