/** Singular name by symbol. Case matters: "mA" and "MΩ" differ by nine orders of magnitude. */
const UNIT_NAMES: Record<string, string> = {
  V: 'volt',
  v: 'volt',
  mV: 'millivolt',
  kV: 'kilovolt',
  VAC: 'volt AC',
  Vac: 'volt AC',
  VDC: 'volt DC',
  Vdc: 'volt DC',
  A: 'amp',
  mA: 'milliamp',
  μA: 'microamp',
  kA: 'kiloamp',
  Ah: 'amp hour',
  Ω: 'ohm',
  ohm: 'ohm',
  mΩ: 'milliohm',
  kΩ: 'kilohm',
  kohm: 'kilohm',
  MΩ: 'megohm',
  Mohm: 'megohm',
  μF: 'microfarad',
  uF: 'microfarad',
  mH: 'millihenry',
  W: 'watt',
  kW: 'kilowatt',
  kWh: 'kilowatt hour',
  VA: 'volt amp',
  kVA: 'kilovolt amp',
  hp: 'horsepower',
  HP: 'horsepower',
  Hz: 'hertz',
  hz: 'hertz',
  kHz: 'kilohertz',
  rpm: 'revolution per minute',
  RPM: 'revolution per minute',
  rev: 'revolution',
  rad: 'radian',
  μm: 'micrometer',
  mm: 'millimeter',
  cm: 'centimeter',
  m: 'meter',
  km: 'kilometer',
  in: 'inch',
  ft: 'foot',
  fpm: 'foot per minute',
  FPM: 'foot per minute',
  fps: 'foot per second',
  mph: 'mile per hour',
  oz: 'ounce',
  kg: 'kilogram',
  lb: 'pound',
  lbs: 'pound',
  lbf: 'pound-force',
  kgf: 'kilogram-force',
  N: 'newton',
  kN: 'kilonewton',
  Nm: 'newton meter',
  J: 'joule',
  kJ: 'kilojoule',
  psi: 'pound per square inch',
  PSI: 'pound per square inch',
  bar: 'bar',
  Pa: 'pascal',
  kPa: 'kilopascal',
  MPa: 'megapascal',
  gal: 'gallon',
  gpm: 'gallon per minute',
  GPM: 'gallon per minute',
  lpm: 'liter per minute',
  cfm: 'cubic foot per minute',
  L: 'liter',
  mL: 'milliliter',
  ms: 'millisecond',
  s: 'second',
  sec: 'second',
  min: 'minute',
  h: 'hour',
  hr: 'hour',
  '°C': 'degree Celsius',
  '°F': 'degree Fahrenheit',
  '°': 'degree',
  deg: 'degree',
  degC: 'degree Celsius',
  degF: 'degree Fahrenheit',
  '%': 'percent',
  dB: 'decibel',
  dBA: 'decibel',
};

const IRREGULAR_PLURALS: Record<string, string> = {
  foot: 'feet',
  inch: 'inches',
  hertz: 'hertz',
  horsepower: 'horsepower',
  percent: 'percent',
  millihenry: 'millihenries',
  bar: 'bar',
  'pound-force': 'pounds-force',
  'kilogram-force': 'kilograms-force',
};

const TIME_SYMBOLS = ['ms', 's', 'sec', 'min', 'h', 'hr'];
const SYMBOL_PATTERN = Object.keys(UNIT_NAMES)
  .sort((first, second) => second.length - first.length)
  .join('|');
const FACTOR_PATTERN = `(?:${SYMBOL_PATTERN})(?:[²³]|(?:\\^|\\*\\*)[23])?`;

/** Matches a unit with its products and quotients, such as "m/s²" or "lbf·ft". */
export const UNIT_PATTERN = `${FACTOR_PATTERN}(?:[·*/]${FACTOR_PATTERN})*`;

/** Inflects the head noun: "degrees Celsius", "feet per minute", "newton meters". */
function pluralizeName(name: string): string {
  return name.replace(
    /[a-z-]+(?= per | [A-Z]| squared| cubed|$)/,
    (noun) => IRREGULAR_PLURALS[noun] ?? `${noun}s`,
  );
}

function verbalizeFactor(factor: string): string {
  const [, symbol = factor, exponent] = /^(.+?)\^?([23²³])$/.exec(factor) ?? [];
  const name = UNIT_NAMES[symbol] ?? (symbol === '1' ? '' : symbol);
  if (!exponent) return name;
  const isSquare = exponent === '2' || exponent === '²';
  if (TIME_SYMBOLS.includes(symbol)) return `${name} ${isSquare ? 'squared' : 'cubed'}`;
  return `${isSquare ? 'square' : 'cubic'} ${name}`;
}

/** "m/s^2" becomes "meters per second squared". An unknown symbol is left as written. */
export function verbalizeUnit(unit: string, isPlural: boolean): string {
  const terms = unit
    .replaceAll('**', '^')
    .replace(/[()\s]/g, '')
    .split('/');
  const [numerator = '', ...denominators] = terms.map((term) =>
    term.split(/[·*]/).map(verbalizeFactor).join(' '),
  );
  const isKnown = numerator !== terms[0] || numerator in UNIT_NAMES;
  const head = isPlural && isKnown ? pluralizeName(numerator) : numerator;
  return [head, ...denominators].join(' per ').trim();
}
