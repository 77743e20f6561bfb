// What TypeScript, Node and browsers accept, and a phone does not: Hermes 250829098 with the globals
// that React Native 0.86 and Expo 57 add. Check the lists when one of them is upgraded.
const message = 'Phones do not have this. See docs/phones.md.';

const GLOBALS = [
  ...['Atomics', 'FinalizationRegistry', 'Float16Array', 'Iterator', 'SharedArrayBuffer', 'Temporal'],
  ...['Buffer', 'crypto', 'WebAssembly', 'Worker', 'BroadcastChannel', 'MessageChannel'],
  ...['addEventListener', 'document', 'indexedDB', 'localStorage', 'location', 'navigator', 'window'],
];

const STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const METHODS = ['getOrInsert', 'getOrInsertComputed', 'throwIfAborted', 'toBase64', 'toHex', 'toSorted'];

const GIVES_ITERATOR =
  'CallExpression.object[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!="Object"]';
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

const SELECTORS = [
  ...Object.entries(STATICS).map(
    ([object, names]) => `MemberExpression[object.name="${object}"][property.name=/^(${names.join('|')})$/]`,
  ),
  `MemberExpression[property.name=/^(${METHODS.join('|')})$/]`,
  'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
  `${ITERATOR_HELPER} > ${GIVES_ITERATOR}`,
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
];

/** A rule of its own, since a folder's `no-restricted-*` settings would replace these. */
module.exports = {
  rules: {
    supported: {
      create(context) {
        const report = (node) => context.report({ node, message });
        return {
          [SELECTORS.join(', ')]: report,
          Program(program) {
            const { through, set } = context.sourceCode.getScope(program);
            const references = [...through, ...GLOBALS.flatMap((name) => set.get(name)?.references ?? [])];
            for (const { identifier, isValueReference } of references)
              if (GLOBALS.includes(identifier.name) && isValueReference !== false) report(identifier);
          },
        };
      },
    },
  },
};
