// Removes the Intl APIs that Node has and Hermes lacks, so that code which needs one fails here as it would on a phone.
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of MISSING_INTL_APIS) delete Intl[name];
