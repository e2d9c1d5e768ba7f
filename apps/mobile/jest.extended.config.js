// Repeats every screen test on the Android preset.
const config = require("./jest.config");

const [iosProject, androidProject] = config.projects;

module.exports = { ...config, projects: [{ ...androidProject, testMatch: iosProject.testMatch }] };
