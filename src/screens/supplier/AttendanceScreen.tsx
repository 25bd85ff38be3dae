import { addMonths } from 'date-fns';
import { useMemo, useState, type ReactElement } from 'react';

import { AttendanceSkeleton } from '../../components/attendance/AttendanceSkeleton';
import { DayVisits } from '../../components/attendance/DayVisits';
import { MonthSelector } from '../../components/attendance/MonthSelector';
import { MonthSummary } from '../../components/attendance/MonthSummary';
import { EmptyState, PagedList, Screen, TabHeader } from '../../components/ui';
import { useAttendance } from '../../hooks/attendance/useAttendance';
import { useNow } from '../../hooks/useNow';
import { buildCalendarDays } from '../../utils/attendance';
import { formatIsoMonth, formatMonth } from '../../utils/dates';

export function AttendanceScreen(): ReactElement {
  const [monthOffset, setMonthOffset] = useState(0);
  const month = formatIsoMonth(addMonths(useNow(), monthOffset));
  const query = useAttendance(month);
  const attendance = query.data;
  const days = useMemo(() => (attendance ? buildCalendarDays(attendance) : []), [attendance]);
  const daysWithVisits = days.filter((day) => day.visits.length > 0).reverse();
  const hasVisits = attendance !== undefined && attendance.items.length > 0;

  return (
    <Screen
      header={
        <TabHeader title="Attendance" overline="Your time on site">
          <MonthSelector
            month={month}
            hasNextMonth={monthOffset < 0}
            onMove={(monthCount) => setMonthOffset(monthOffset + monthCount)}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={month}
        query={query}
        items={daysWithVisits}
        getKey={(day) => day.date}
        renderItem={(day) => <DayVisits day={day} />}
        skeleton={<AttendanceSkeleton />}
        header={hasVisits && <MonthSummary attendance={attendance} days={days} />}
        empty={
          <EmptyState
            icon="calendar"
            title={`No visits in ${formatMonth(month)}`}
            message="Scan a building’s QR code from an active job, and your hours appear here."
            action={monthOffset < 0 ? { label: 'Go to this month', onPress: () => setMonthOffset(0) } : undefined}
          />
        }
      />
    </Screen>
  );
}
