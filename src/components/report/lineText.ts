import type { Line } from '../../hooks/report/reportEntries';
import { formatDay } from '../../utils/dates';
import type { Formatters } from '../../utils/numbers';

interface LineText {
  title: string;
  detail: string | null;
  amount: string;
}

export function describeLine(line: Line, { formatHours, formatMoney, formatNumber }: Formatters): LineText {
  if (line.kind === 'labour') {
    return { title: formatDay(line.date), detail: line.description, amount: formatHours(line.hours ?? 0) };
  }
  return {
    title: line.description ?? '',
    detail: `${formatNumber(line.quantity ?? 0)} ${line.unit} × ${formatMoney(line.unitPriceCents ?? 0)}`,
    amount: formatMoney(line.totalCents ?? 0),
  };
}
