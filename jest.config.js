const SCRIPT_PATTERN = "\\.[jt]sx?$";
// These packages ship ES modules, or worklets that need the Babel plugin.
const TRANSFORMED_PACKAGES = "@reduxjs/toolkit|immer|react-redux|@formatjs|@gorhom";

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const [packagePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  // React Compiler is enabled so that tests run the same code as the release bundle.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };

  return {
    ...preset,
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [transformer, { ...babelOptions, caller }],
    },
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also compiles the app when the transform cache is empty.
  testTimeout: 180000,
  workerIdleMemoryLimit: "2GB",
};
