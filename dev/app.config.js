const { name, slug, scheme, version, userInterfaceStyle } = require('../app.config');

// The native side comes from the root project's development build, so only its identity is needed.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
};
