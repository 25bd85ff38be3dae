import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import { useRef, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { formatUnavailability } from '../../utils/availability';
import { formatDateTime } from '../../utils/dates';
import { AppText, BottomSheet, Button, ListRow } from '../ui';

const WORKDAY_START_HOUR = 8;

function getWorkdayStart(day: Date): Date {
  return setHours(startOfDay(day), WORKDAY_START_HOUR);
}

/** Shows a supplier's availability, and sets or clears "Unavailable until". */
export function AvailabilityRow(): ReactElement {
  const { DateTimePicker, snackbar } = useServices();
  const now = useNow(60_000);
  const unavailability = formatUnavailability(useCurrentUser().unavailableUntil, now);
  const updateProfile = useUpdateProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // A snackbar or the date picker can be presented only after the sheet has closed.
  const chosenAction = useRef<() => void>(undefined);

  const tomorrow = getWorkdayStart(addDays(now, 1));
  const presets = [
    { title: 'For 4 hours', icon: 'time', until: addHours(now, 4) },
    { title: 'Until tomorrow morning', icon: 'sunny', until: tomorrow },
    { title: 'For a week', icon: 'airplane', until: getWorkdayStart(addDays(now, 7)) },
  ] as const;

  function saveUnavailableUntil(until: Date | null): void {
    updateProfile.mutate(
      { unavailableUntil: until?.toISOString() ?? null },
      { onError: (error) => snackbar.show(error.message) },
    );
  }

  function closeSheet(action?: () => void): void {
    chosenAction.current = action;
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={unavailability ? 'moon' : 'checkmark-circle'}
        tone={unavailability ? 'warning' : 'success'}
        title="Availability"
        subtitle={updateProfile.isPending ? 'Saving…' : (unavailability ?? 'Available for new jobs')}
        disabled={updateProfile.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Unavailable until…"
        visible={isSheetVisible}
        onClose={() => closeSheet()}
        onHidden={() => chosenAction.current?.()}
        footer={
          unavailability && (
            <Button
              label="I’m available again"
              icon="checkmark"
              onPress={() => closeSheet(() => saveUnavailableUntil(null))}
            />
          )
        }
      >
        <AppText variant="callout" color="secondary">
          Administrators see this when they choose a supplier. They can still send you a job.
        </AppText>
        {presets.map(({ title, icon, until }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            subtitle={`Back ${formatDateTime(until, now)}`}
            onPress={() => closeSheet(() => saveUnavailableUntil(until))}
          />
        ))}
        <ListRow icon="calendar" title="Choose a date" onPress={() => closeSheet(() => setIsPickerVisible(true))} />
      </BottomSheet>
      {isPickerVisible && (
        <DateTimePicker
          title="Back at work on"
          mode="date"
          value={tomorrow}
          minimumDate={startOfDay(tomorrow)}
          onCancel={() => setIsPickerVisible(false)}
          onConfirm={(day) => {
            setIsPickerVisible(false);
            saveUnavailableUntil(getWorkdayStart(day));
          }}
        />
      )}
    </>
  );
}
