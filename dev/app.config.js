const { name, slug, scheme, userInterfaceStyle, experiments, web, plugins } = require('../app.config');

module.exports = {
    name,
    slug,
    scheme,
    userInterfaceStyle,
    experiments,
    web: { ...web, favicon: `../${web.favicon}` },
    plugins: plugins.filter(([plugin]) => plugin === 'expo-router'),
};
