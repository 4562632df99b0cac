import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fontFamilies } from '@/theme/typography';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
const FONT_FILE_NAMES = Object.values(fontFamilies).map((family) => `${family}.ttf`);
const SOUND_FILE_NAMES = listFileNames('assets/sounds');

function listFileNames(relativePath: string) {
  return readdirSync(path.join(MOBILE_DIRECTORY, relativePath));
}

function readProjectFile(relativePath: string, encoding: BufferEncoding = 'utf8') {
  return readFileSync(path.join(MOBILE_DIRECTORY, relativePath), encoding);
}

it('has one font file for each font family of the theme', () => {
  expect(new Set(listFileNames('assets/fonts'))).toEqual(new Set(FONT_FILE_NAMES));
});

it.each(FONT_FILE_NAMES)('lists %s in Info.plist', (fileName) => {
  expect(readProjectFile('ios/Spineout/Info.plist')).toContain(`<string>${fileName}</string>`);
});

it.each([...FONT_FILE_NAMES, ...SOUND_FILE_NAMES])(
  'lists %s in the Resources build phase',
  (fileName) => {
    expect(readProjectFile('ios/Spineout.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Resources */,`,
    );
  },
);

it.each(SOUND_FILE_NAMES)('has an identical copy of %s in res/raw', (fileName) => {
  expect(readProjectFile(`android/app/src/main/res/raw/${fileName}`, 'base64')).toBe(
    readProjectFile(`assets/sounds/${fileName}`, 'base64'),
  );
});
