import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SupplierSelection } from '../../hooks/dispatch/useSupplierSelection';
import type { JobDraft, OfferTimeoutMinutes } from '../../stores/jobDraftStore';
import { spacing } from '../../theme';
import type { RankedSupplier } from '../../types/api';
import { getPartyName } from '../../utils/jobs';
import { formatRankingReasons } from '../../utils/supplierChoice';
import { AppText, Avatar, Button, IconButton, ListRow, Notice, RowGroup, SegmentedControl, type TagProps } from '../ui';
import { FieldGroup } from './FieldGroup';
import { SupplierOption } from './SupplierOption';
import { SupplierPicker } from './SupplierPicker';

const MAX_BACKUP_COUNT = 3;
const TIMEOUT_OPTIONS = ([5, 10, 30] as const).map((minutes) => ({ value: minutes, label: `${minutes} min` }));
const FIRST_CHOICE_TAG: TagProps = { label: 'Asked first', icon: 'paper-plane', tone: 'info' };

interface BackupSuppliersFieldProps {
  selection: SupplierSelection;
  timeoutMinutes: OfferTimeoutMinutes;
  onChange: (changes: Partial<JobDraft>) => void;
}

/** The ordered suppliers to whom the server passes the offer, and how long each has to reply. */
export function BackupSuppliersField({ selection, timeoutMinutes, onChange }: BackupSuppliersFieldProps): ReactElement {
  const { criteria, ranking, supplier, backups, isBackupRemoved } = selection;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);
  const backupIds = backups.map((backup) => backup.supplierId);
  const isFull = backups.length >= MAX_BACKUP_COUNT;
  const hasOtherSuppliers = (ranking?.length ?? 0) > 1;

  function toggleBackup(supplierId: string): void {
    const otherIds = backupIds.filter((id) => id !== supplierId);
    onChange({ fallbackSupplierIds: backupIds.includes(supplierId) ? otherIds : [...otherIds, supplierId] });
  }

  function moveBackupUp(supplierId: string, index: number): void {
    const reorderedIds = backupIds.filter((id) => id !== supplierId);
    reorderedIds.splice(index - 1, 0, supplierId);
    onChange({ fallbackSupplierIds: reorderedIds });
  }

  function renderOption(option: RankedSupplier): ReactElement {
    const position = backupIds.indexOf(option.supplierId) + 1;
    const isFirstChoice = option.supplierId === supplier?.supplierId;
    const positionTag: TagProps = { label: `Backup ${position}`, icon: 'git-branch', tone: 'active' };
    return (
      <SupplierOption
        multiple
        supplier={option}
        selected={position > 0}
        disabled={isFirstChoice || (isFull && position === 0)}
        tag={isFirstChoice ? FIRST_CHOICE_TAG : position > 0 ? positionTag : undefined}
        onPress={() => toggleBackup(option.supplierId)}
      />
    );
  }

  function renderBackup(backup: RankedSupplier, index: number): ReactElement {
    const name = getPartyName(backup);
    return (
      <ListRow
        key={backup.id}
        title={name}
        subtitle={formatRankingReasons(backup)}
        leading={<Avatar name={String(index + 1)} tone="active" />}
        trailing={
          <View style={styles.rowButtons}>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                label={`Ask ${name} earlier`}
                color="secondary"
                onPress={() => moveBackupUp(backup.supplierId, index)}
              />
            )}
            <IconButton
              icon="close"
              label={`Remove ${name}`}
              color="secondary"
              onPress={() => toggleBackup(backup.supplierId)}
            />
          </View>
        }
      />
    );
  }

  return (
    <>
      <FieldGroup title="Backup suppliers (optional)">
        <AppText variant="secondary">
          {hasOtherSuppliers
            ? 'If a supplier declines or does not reply in time, Portone asks the next one, even with your phone off.'
            : 'Once you have a second supplier, Portone can ask them when the first declines or does not reply.'}
        </AppText>
        {isBackupRemoved && <Notice tone="warning" message="A backup supplier is no longer in your list." />}
        {backups.length > 0 && <RowGroup>{backups.map(renderBackup)}</RowGroup>}
        {hasOtherSuppliers && (
          <Button
            label={backups.length > 0 ? 'Change backup suppliers' : 'Add backup suppliers'}
            icon={backups.length > 0 ? undefined : 'add'}
            variant="outline"
            size="small"
            onPress={openPicker}
          />
        )}
        <SupplierPicker
          title={`Choose up to ${MAX_BACKUP_COUNT} backups`}
          visible={isPickerVisible}
          criteria={criteria}
          renderOption={renderOption}
          footer={<Button label="Done" onPress={() => setIsPickerVisible(false)} />}
          onClose={() => setIsPickerVisible(false)}
        />
      </FieldGroup>
      {backups.length > 0 && (
        <FieldGroup title="Time to reply">
          <SegmentedControl
            label="Time to reply"
            options={TIMEOUT_OPTIONS}
            value={timeoutMinutes}
            onChange={(offerTimeoutMinutes) => onChange({ offerTimeoutMinutes })}
          />
        </FieldGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowButtons: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
