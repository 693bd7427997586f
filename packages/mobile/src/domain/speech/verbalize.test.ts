import fc from 'fast-check';

import { COMMON_UNITS } from '../evidence';
import { verbalizeUnit } from './unitWords';
import { verbalizeText } from './verbalize';

describe('verbalizeText', () => {
  it.each([
    ['Coil reads 0 V.', 'Coil reads 0 volts.'],
    ['1 V', '1 volt'],
    ['120VAC and 24 VDC', '120 volts AC and 24 volts DC'],
    ['2.5 A or 40 mA', '2.5 amps or 40 milliamps'],
    ['47 Ω, 10 kΩ, 1 MΩ, 5 mΩ', '47 ohms, 10 kilohms, 1 megohm, 5 milliohms'],
    ['47 \u2126 and 10 \u00B5F', '47 ohms and 10 microfarads'],
    ['1.6 m/s', '1.6 meters per second'],
    ['350 ft/min or 350 fpm', '350 feet per minute or 350 feet per minute'],
    ['1,200 kg (2,646 lb)', '1,200 kilograms (2,646 pounds)'],
    ['60 Hz', '60 hertz'],
    ['40 °C, 104°F, 30°', '40 degrees Celsius, 104 degrees Fahrenheit, 30 degrees'],
    ['340 psi or 23 bar', '340 pounds per square inch or 23 bar'],
    ['95.5 rpm', '95.5 revolutions per minute'],
    ['3 s at 125%', '3 seconds at 125 percent'],
    ['0.8 m/s²', '0.8 meters per second squared'],
    ['23 in² at 50 N·m', '23 square inches at 50 newton meters'],
    ['a 24 in sheave, 6 mm gap', 'a 24 inches sheave, 6 millimeters gap'],
    ['3/8 in', '3 eighths inch'],
    ['1 1/2 in or 1-1/4"', '1 and 1 half inches or 1 and 1 quarter inches'],
    ['208/120 V', '208, 120 volts'],
    ['-48 V', 'minus 48 volts'],
    ['110-125 V', '110 to 125 volts'],
    ['2:1 roping', '2 to 1 roping'],
    ['≥ 1 MΩ, ±10%', 'at least 1 megohm, plus or minus 10 percent'],
    ['π × D² ÷ 4', 'pi times D squared divided by 4'],
  ])('speaks %j as %j', (text, expectedText) => {
    expect(verbalizeText(text)).toBe(expectedText);
  });

  it.each([
    'Stalls at floor 3 in both directions.',
    'Stalls between floors 3 and 4 in high speed.',
    'It tripped 3 in a row.',
    'Meter terminal 4A and relay K1.',
    'See ASME A17.1 section 8.6.',
    'The 4th-floor lock opened at 07:00.',
    'A worn V-belt slips in 5 minutes.',
    'Car 2’s door and/or gate.',
  ])('leaves %j unchanged', (text) => {
    expect(verbalizeText(text)).toBe(text);
  });

  it('keeps every digit of a quantity', () => {
    const unit = fc.constantFrom(...COMMON_UNITS);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e7 }), unit, (hundredths, symbol) => {
        const value = String(hundredths / 100);
        expect(verbalizeText(`${value} ${symbol}`)).toBe(
          `${value} ${verbalizeUnit(symbol, value !== '1')}`,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('verbalizeUnit', () => {
  it.each([
    ['ft/s^2', 'feet per second squared'],
    ['in**2', 'square inches'],
    ['ohm/ft', 'ohms per foot'],
    ['1/mm', 'per millimeter'],
    ['gal/min', 'gallons per minute'],
    ['lbf', 'pounds-force'],
    ['steps/h', 'steps per hour'],
    ['', ''],
  ])('speaks %j as %j', (unit, expectedText) => {
    expect(verbalizeUnit(unit, true)).toBe(expectedText);
  });
});
