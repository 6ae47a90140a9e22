// Writes assets/licences.json, which the licences screen shows, from the installed packages.

const fs = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');

/** Expo and React Native depend on their build tools, none of which ships in the app. */
const BUILD_TOOLS = [
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|json-file|local-build-cache-provider)$/,
  /^@expo\/(metro|metro-config|plist|prebuild-config|require-utils|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime)|@testing-library\/|@types\/|babel-|metro-(?!runtime))/,
  /^(commander|expo-modules-autolinking|hermes-compiler|react-devtools-core|tinyglobby|ws|yargs)$/
];
const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;

const manifestOf = folder => JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8'));

function folderOf(name, dependant) {
  return createRequire(path.join(dependant, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    .map(modules => path.join(modules, name))
    .find(folder => fs.existsSync(folder));
}

function shippedFolders() {
  const folders = new Set([ROOT]);
  for (const folder of folders) {
    for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
      if (!BUILD_TOOLS.some(tool => tool.test(name))) folders.add(folderOf(name, folder));
    }
  }
  return [...folders].slice(1);
}

function describe(folder) {
  const { name, version, license: licence = 'See text', author } = manifestOf(folder);
  const files = fs.readdirSync(folder, { withFileTypes: true });
  const text = files
    .filter(file => file.isFile() && LICENCE_FILE.test(file.name))
    .map(file => fs.readFileSync(path.join(folder, file.name), 'utf8').replaceAll('\r', '').trim())
    .join('\n\n');
  const credit = [licence, author && `© ${author.name ?? author}`].filter(Boolean).join('\n');
  return { name, version, licence, text: text || credit };
}

const byRelease = new Map(
  shippedFolders()
    .map(describe)
    .map(shipped => [`${shipped.name} ${shipped.version}`, shipped])
);
const sorted = [...byRelease.keys()].sort().map(release => byRelease.get(release));
const texts = [...new Set(sorted.map(({ text }) => text))];
const packages = sorted.map(shipped => ({ ...shipped, text: texts.indexOf(shipped.text) }));

fs.writeFileSync(path.join(ROOT, 'assets', 'licences.json'), JSON.stringify({ packages, texts }));
