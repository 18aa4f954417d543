const INDIAN_NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

/** 100000 → "1,00,000" */
export function formatNumber(value: number): string {
  return INDIAN_NUMBER_FORMAT.format(value);
}

export function formatRupees(amount: number): string {
  return `₹${formatNumber(amount)}`;
}

/** (2, 'job') → "2 jobs" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / 1024));
  return kilobytes < 1024 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
