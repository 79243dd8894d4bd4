const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findExecutable() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable(),
    args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
  });
}

module.exports = { launchChromium };
