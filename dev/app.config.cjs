const { expo } = require('../mobile/app.json');

// The app's own configuration, with its pictures found from this folder.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../mobile/assets/'));
