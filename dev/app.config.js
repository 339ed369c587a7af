const { name, slug, version, scheme, userInterfaceStyle } =
  require("../app.json").expo;

// This project only serves JavaScript, so it needs none of the native settings.
module.exports = {
  ...{ name, slug, version, scheme, userInterfaceStyle },
  platforms: ["android", "ios", "web"],
};
