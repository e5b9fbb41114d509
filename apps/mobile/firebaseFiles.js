const fs = require('node:fs');
const path = require('node:path');

function findFile(name) {
  const filePath = path.join(path.dirname(module.filename), name);
  return fs.existsSync(filePath) ? `./${name}` : undefined;
}

/** Firebase's configuration file for each platform. A platform without one is built without Firebase. */
module.exports = {
  android: findFile('google-services.json'),
  ios: findFile('GoogleService-Info.plist'),
};
