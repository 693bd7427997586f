const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;
const RENEWAL_ADVERBS = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' };

export interface BillingPeriod {
  count: number;
  unit: (typeof PERIOD_UNITS)[keyof typeof PERIOD_UNITS];
}

export interface Offer {
  /** The recurring price, formatted by the app store. */
  localizedPrice: string;
  period: BillingPeriod;
  /** Null when the store account is not eligible for a free trial. */
  trialPeriod: BillingPeriod | null;
}

/** Parses an ISO 8601 duration. Google Play writes a 10-day trial as "P1W3D". */
export function parseBillingPeriod(duration: string): BillingPeriod {
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(duration) ?? [];
  if (weekCount) return { count: Number(weekCount) * 7 + Number(dayCount), unit: 'day' };

  const [, count, designator] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  if (!count) throw new Error(`Unsupported billing period: duration=${duration}`);
  return { count: Number(count), unit: PERIOD_UNITS[designator as keyof typeof PERIOD_UNITS] };
}

export function formatPrice({ localizedPrice, period: { count, unit } }: Offer): string {
  return count === 1 ? `${localizedPrice} a ${unit}` : `${localizedPrice} every ${count} ${unit}s`;
}

export function formatTrial({ trialPeriod }: Offer): string {
  if (!trialPeriod) return 'No free trial on this store account. Billing starts today.';
  const { count, unit } = trialPeriod;
  const article = /^(8\d?|11|18)$/.test(String(count)) ? 'an' : 'a';
  return `After ${article} ${count}-${unit} free trial`;
}

export function formatRenewalTerms({ period: { count, unit }, trialPeriod }: Offer): string {
  const frequency = count === 1 ? RENEWAL_ADVERBS[unit] : `every ${count} ${unit}s`;
  const terms = `Renews ${frequency} until you cancel in your store account.`;
  return trialPeriod ? `${terms} Cancel a day before the trial ends to pay nothing.` : terms;
}
