// Usage: npm run screenshots -- [name pattern] [--language fr] [--size 390x844] [--font-scale 1.3] [--skip-build]
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const http = require("node:http");
const os = require("node:os");
const path = require("node:path");
const { parseArgs } = require("node:util");
const sirv = require("sirv");

const { captureState } = require("./captureState");
const { launchChromium } = require("./launchChromium");
const { WINDOW_SIZES } = require("./windowSizes");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const STATES_DIRECTORY = path.join(__dirname, "states");

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: "string", multiple: true, default: ["fr", "en"] },
    size: { type: "string", multiple: true, default: WINDOW_SIZES.map(({ name }) => name) },
    "font-scale": { type: "string", default: "1" },
    "skip-build": { type: "boolean", default: false },
    workers: { type: "string", default: String(Math.min(4, os.availableParallelism())) },
  },
});

function buildDevEntry() {
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", BUILD_DIRECTORY, "dev"],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}

function listJobs() {
  const namePattern = new RegExp(positionals[0] ?? "");
  return fs
    .readdirSync(STATES_DIRECTORY)
    .flatMap((fileName) => require(path.join(STATES_DIRECTORY, fileName)))
    .filter(({ name }) => namePattern.test(name))
    .flatMap((state) => options.language.map((language) => ({ state, language })));
}

async function main() {
  const pendingJobs = listJobs();
  const jobCount = pendingJobs.length;
  if (jobCount === 0) throw new Error(`No state name matches "${positionals[0]}".`);
  if (!options["skip-build"]) buildDevEntry();

  const server = http.createServer(sirv(BUILD_DIRECTORY, { single: true, dev: true }));
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  const browser = await launchChromium();
  const sharedOptions = {
    browser,
    origin: `http://127.0.0.1:${server.address().port}`,
    windowSizes: WINDOW_SIZES.filter(({ name }) => options.size.includes(name)),
    fontScale: Number(options["font-scale"]),
    outputDirectory: OUTPUT_DIRECTORY,
  };

  let failureCount = 0;
  async function processJobs() {
    for (let job = pendingJobs.shift(); job; job = pendingJobs.shift()) {
      const problems = await captureState({ ...sharedOptions, ...job });
      console.log(`${problems.length > 0 ? "FAIL" : "ok  "} ${job.state.name} (${job.language})`);
      problems.forEach((problem) => console.log(`       ${problem}`));
      if (problems.length > 0) failureCount += 1;
    }
  }
  await Promise.all(Array.from({ length: Number(options.workers) }, processJobs));

  await browser.close();
  server.close();
  console.log(`screenshots: ${jobCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

main();
