const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface Formatters {
  /** The BCP 47 tag that the other members format for. */
  locale: string;
  /** 1234567 gives "€12,345.67" in en-GB and "12.345,67 €" in it-IT. */
  formatMoney: (cents: number) => string;
  /** Groups thousands and keeps up to three decimals. */
  formatNumber: (value: number) => string;
  /** 2.5 gives "2.5 h" in en-GB and "2,5 h" in it-IT. */
  formatHours: (hours: number) => string;
  /** Gives "340 KB" or "1.2 MB". */
  formatFileSize: (sizeBytes: number) => string;
}

export function createFormatters(locale: string): Formatters {
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const createDecimalFormat = (maximumFractionDigits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { maximumFractionDigits });
  const numberFormat = createDecimalFormat(3);
  const hoursFormat = createDecimalFormat(2);
  const megabyteFormat = createDecimalFormat(1);
  return {
    locale,
    // The division is for display only, and keeps every digit below 10^15 cents.
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatHours: (hours) => `${hoursFormat.format(hours)} h`,
    formatFileSize: (sizeBytes) =>
      sizeBytes < BYTES_PER_MEGABYTE
        ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
        : `${megabyteFormat.format(sizeBytes / BYTES_PER_MEGABYTE)} MB`,
  };
}
