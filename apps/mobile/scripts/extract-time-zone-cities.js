// Writes src/i18n/ja/time-zone-cities.json.
// Usage: node scripts/extract-time-zone-cities.js <main/ja/timeZoneNames.json of cldr-dates-full>
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const timeZones = require('@vvo/tzdb/time-zones-names.json');

const OUTPUT_PATH = path.resolve(__dirname, '../src/i18n/ja/time-zone-cities.json');

const zoneTree = JSON.parse(readFileSync(process.argv[2], 'utf8')).main.ja.dates.timeZoneNames.zone;

const citiesByName = {};
for (const timeZone of timeZones) {
  // CLDR, and a phone that follows it, keeps a renamed zone's old name, such as Asia/Calcutta.
  const cldrTimeZone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  const { exemplarCity } = cldrTimeZone.split('/').reduce((node, key) => node[key], zoneTree);
  citiesByName[path.posix.basename(timeZone)] = exemplarCity;
  citiesByName[path.posix.basename(cldrTimeZone)] = exemplarCity;
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(citiesByName, null, 2)}\n`);
