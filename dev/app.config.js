const appConfig = require("../app.config");

// Asset paths in the configuration are relative to the project root, which here is dev/.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll("./assets/", "../assets/"));
