import { formatNumber } from './format-number';

export const RUPEES_PER_LAKH = 100_000;

interface Salary {
  type: string;
  salaryMin?: number | null;
  salaryMax?: number | null;
}

function formatLakhs(amount: number): string {
  return formatNumber(Number((amount / RUPEES_PER_LAKH).toFixed(2)));
}

/** Amounts are whole rupees: per month for an internship, per year otherwise. */
export function formatSalary({ type, salaryMin, salaryMax }: Salary): string {
  const amounts = [salaryMin, salaryMax].filter((amount) => typeof amount === 'number');
  if (amounts.length === 0) return 'Not disclosed';
  const highestAmount = Math.max(...amounts);
  if (highestAmount === 0) return 'Unpaid';

  const isMonthly = type === 'internship';
  const isInLakhs = !isMonthly && highestAmount >= RUPEES_PER_LAKH;
  const range = [...new Set(amounts.map(isInLakhs ? formatLakhs : formatNumber))].join('–');
  const period = isMonthly ? '/month' : '/year';
  const text = `₹${range}${isInLakhs ? ' LPA' : period}`;

  if (typeof salaryMin !== 'number') return `Up to ${text}`;
  if (typeof salaryMax !== 'number') return `From ${text}`;
  return text;
}
