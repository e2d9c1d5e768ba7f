const Sequencer = require("@jest/test-sequencer").default;
const { partition } = require("es-toolkit");

/** For each project, the file that loads the most modules. */
const FIRST_FILE_NAMES = { ios: "routes.test.tsx", android: "nativeFlows.test.tsx" };

const isFirstFile = ({ path, context }) =>
  path.endsWith(`/${FIRST_FILE_NAMES[context.config.displayName.name]}`);

/** Starts one file of each project, so that the workers do not compile the same modules at once. */
module.exports = class extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), isFirstFile).flat();
  }
};
