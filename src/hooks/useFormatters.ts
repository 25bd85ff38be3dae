import { useServices } from '../context/ServicesContext';
import { createFormatters, type Formatters } from '../utils/numbers';

// Constructing an Intl.NumberFormat is slow on Hermes, and every list row calls the hook.
const formattersByLocale = new Map<string, Formatters>();

function getFormatters(locale: string): Formatters {
  const formatters = formattersByLocale.get(locale) ?? createFormatters(locale);
  formattersByLocale.set(locale, formatters);
  return formatters;
}

/** Returns the money and number formatters for the device's locale. */
export function useFormatters(): Formatters {
  return getFormatters(useServices().localization.getLocale());
}
