module.exports = require('../scripts/metroConfigFor')(__dirname);
