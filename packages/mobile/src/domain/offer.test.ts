import {
  formatPrice,
  formatRenewalTerms,
  formatTrial,
  parseBillingPeriod,
  type Offer,
} from './offer';

function createOffer(period: string, trialPeriod?: string): Offer {
  return {
    localizedPrice: '19,99 €',
    period: parseBillingPeriod(period),
    trialPeriod: trialPeriod ? parseBillingPeriod(trialPeriod) : null,
  };
}

test.each([
  ['P1M', '19,99 € a month'],
  ['P1Y', '19,99 € a year'],
  ['P3M', '19,99 € every 3 months'],
])('the price for period %s reads "%s"', (period, expected) => {
  expect(formatPrice(createOffer(period))).toBe(expected);
});

test.each([
  ['P7D', 'After a 7-day free trial'],
  ['P8D', 'After an 8-day free trial'],
  ['P2W', 'After a 2-week free trial'],
  ['P1W3D', 'After a 10-day free trial'],
])('the trial of period %s reads "%s"', (trialPeriod, expected) => {
  expect(formatTrial(createOffer('P1M', trialPeriod))).toBe(expected);
});

test('the renewal terms mention no trial when the offer has none', () => {
  expect(formatRenewalTerms(createOffer('P6M'))).toBe(
    'Renews every 6 months until you cancel in your store account.',
  );
});

test.each(['', 'P1', 'PT5M', '1M'])('the unsupported period "%s" is rejected', (duration) => {
  expect(() => parseBillingPeriod(duration)).toThrow(`duration=${duration}`);
});
