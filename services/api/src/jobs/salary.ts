import type { JobType } from '../common/enums.js';
import { ValidationError } from '../common/errors/api-error.js';

/** Whole rupees, or an amount as people type it, such as "3.5 LPA". */
export type SalaryInput = number | string | null;

export interface SalaryRange {
  salaryMin: number | null;
  salaryMax: number | null;
}

type SalaryField = keyof SalaryRange;
type SalaryPeriod = 'month' | 'year';

interface TypedAmount {
  rupees: number;
  /** Absent when the text names no period. */
  period?: SalaryPeriod;
}

const LAKH = 100_000;
const PERIOD_MONTHS: Record<SalaryPeriod, number> = { month: 1, year: 12 };
const MIN_AMOUNT = 500;
const MAX_AMOUNTS: Record<SalaryPeriod, number> = { month: 10 * LAKH, year: 1000 * LAKH };
/** A smaller number, typed with no period for a yearly salary, is more likely a monthly amount. */
const MIN_IMPLIED_YEARLY_AMOUNT = 60_000;
const EXAMPLES: Record<SalaryPeriod, string> = { month: '15,000 or 15k', year: '3.5 LPA or 3,50,000' };

// Spaces are removed before matching. A comma must start a group of digits, so "4,5" is not read as 45.
const AMOUNT_PATTERN = new RegExp(
  [
    String.raw`^(?:₹|rs\.?|inr)?`,
    String.raw`(?<number>(?:\d+(?:(?:,\d{2,3})*,\d{3})?)?(?:\.\d+)?)(?:/-)?`,
    String.raw`(?:(?<thousand>k|thousand)|(?<lakh>lakhs?|lacs?|l\.?)|(?<crore>crores?|cr))?`,
    String.raw`(?:rupees|rs\.?|inr)?`,
    String.raw`(?:(?<month>(?:/|per|a)(?:month|mo|m)|p\.?m\.?|monthly)`,
    String.raw`|(?<year>(?:/|per|a)(?:year|yr|annum)|p\.?a\.?|yearly|annually))?(?:ctc)?$`,
  ].join(''),
);
const RANGE_PATTERN = /\d.*(?:[-–]|to).*\d/;

export function getSalaryPeriod(type: JobType): SalaryPeriod {
  return type === 'internship' ? 'month' : 'year';
}

function readTypedAmount(text: string): TypedAmount | undefined {
  const groups = AMOUNT_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''))?.groups;
  if (!groups?.number) return undefined;

  const amount: TypedAmount = { rupees: Number(groups.number.replaceAll(',', '')) };
  if (groups.thousand) amount.rupees *= 1000;
  if (groups.lakh) amount.rupees *= LAKH;
  if (groups.crore) amount.rupees *= 100 * LAKH;
  if (groups.month) amount.period = 'month';
  if (groups.year) amount.period = 'year';
  return amount;
}

function parseSalary(field: SalaryField, input: SalaryInput, period: SalaryPeriod): number | null {
  if (input === null || input === '') return null;
  const createError = (message: string): ValidationError => new ValidationError({ [field]: message });

  const typed = typeof input === 'number' ? { rupees: input, period } : readTypedAmount(input);
  if (!typed && RANGE_PATTERN.test(String(input))) throw createError('Enter one amount in each box.');
  if (!typed || typed.rupees < 0) throw createError(`Enter an amount like ${EXAMPLES[period]}.`);
  if (typed.rupees === 0) return 0;

  if (typed.rupees < MIN_AMOUNT) {
    const suggestion = period === 'year' ? `${typed.rupees} LPA` : `${typed.rupees}k a month`;
    throw createError(`Did you mean ${suggestion}? If so, type “${suggestion}”.`);
  }
  if (period === 'year' && !typed.period && typed.rupees < MIN_IMPLIED_YEARLY_AMOUNT) {
    throw createError(`Is that a month or a year? Type “${input} a month” or “${input} a year”.`);
  }

  const rupees = Math.round((typed.rupees * PERIOD_MONTHS[period]) / PERIOD_MONTHS[typed.period ?? period]);
  if (rupees > MAX_AMOUNTS[period]) {
    throw createError(`Enter at most ₹${MAX_AMOUNTS[period].toLocaleString('en-IN')} a ${period}.`);
  }
  return rupees;
}

/** Returns whole rupees in the period of `type`, or throws a `ValidationError` that names the field. */
export function parseSalaryRange(type: JobType, minInput: SalaryInput, maxInput: SalaryInput): SalaryRange {
  const period = getSalaryPeriod(type);
  const salaryMin = parseSalary('salaryMin', minInput, period);
  const salaryMax = parseSalary('salaryMax', maxInput, period);
  if (salaryMin !== null && salaryMax !== null && salaryMin > salaryMax) {
    throw new ValidationError({ salaryMax: 'The maximum can’t be below the minimum.' });
  }
  return { salaryMin, salaryMax };
}
