// Checks the iOS and Android export that `npm run build:native` writes to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 3_500_000;
const FONT_EXTENSIONS = ['ttf', 'otf'];
const EXPECTED_FONTS = ['Feather', 'MaterialCommunityIcons', 'Prompt_400Regular', 'Prompt_500Medium', 'Prompt_600SemiBold'];

const readExportedJson = (path) => JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${path}`, 'utf8'));

const checkSources = (bundlePath) => {
  const { sources } = readExportedJson(`${bundlePath}.map`);
  // The search for /dev/ depends on this form of path.
  assert.ok(sources.includes('/App.js'), `The source map of ${bundlePath} does not list paths from the project root.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.ok(devSources.length === 0, `${bundlePath} includes files from dev/: ${devSources.join(', ')}.`);
  console.log(`${bundlePath}: ${sources.length} source files, none from dev/`);
};

const checkBytecodeSize = (bundlePath) => {
  assert.ok(bundlePath.endsWith('.hbc'), `${bundlePath} is not Hermes bytecode.`);
  const { size } = statSync(`${EXPORT_DIRECTORY}/${bundlePath}`);
  assert.ok(size <= MAX_BYTECODE_BYTES, `${bundlePath} has ${size} bytes, more than MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}.`);
  console.log(`${bundlePath}: ${size} of at most ${MAX_BYTECODE_BYTES} bytes`);
};

const checkFonts = () => {
  const assets = Object.values(readExportedJson('assetmap.json'));
  const fontNames = assets.filter(({ type }) => FONT_EXTENSIONS.includes(type)).map(({ name }) => name);
  assert.deepEqual(fontNames.toSorted(), EXPECTED_FONTS, `The bundled fonts (${fontNames.join(', ')}) differ from EXPECTED_FONTS.`);
  console.log(`Fonts: ${fontNames.join(', ')}`);
};

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  checkSources(fileMetadata[platform].bundle);
  checkBytecodeSize(fileMetadata[platform].bundle);
}
checkFonts();
