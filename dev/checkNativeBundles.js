// Fails if the iOS or Android export in dist/ contains code that is not for phones.
import { readdirSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN = /^\/(bench|content|dev|e2e|server)\/|\.test\.js$/;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
  if (!sources.includes('/app/App.js')) throw new Error(`${mapName} does not list /app/App.js`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, all for phones.`);
}
