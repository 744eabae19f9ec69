const { expo } = require("../app.json");

// The app's own config, with its paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
