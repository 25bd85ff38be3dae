import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useSupplierRanking } from '../../hooks/dispatch/useSupplierRanking';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { Job, RankedSupplier } from '../../types/api';
import { getPartyName } from '../../utils/jobs';
import { findLastAttempt, sortUntriedFirst } from '../../utils/supplierChoice';
import { getWorkTypeIcon } from '../../utils/workTypes';
import {
  ActionBar,
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  Notice,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
} from '../ui';
import { getAttemptTag } from './attemptTags';
import { NoSupplierState } from './SetupRemedy';
import { SupplierOption } from './SupplierOption';
import { TradeMismatchNote } from './TradeMismatchNote';

const MIN_SEARCHABLE_COUNT = 6;

interface ReassignFormProps {
  job: Job;
  header: ReactNode;
  isSending: boolean;
  error: string | undefined;
  onSend: (supplierId: string) => void;
}

/** Lists the suppliers with the best untried one preselected. Taking a job from its supplier needs confirmation. */
export function ReassignForm({ job, header, isSending, error, onSend }: ReassignFormProps): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [chosenSupplier, setChosenSupplier] = useState<RankedSupplier>();
  const search = useDebouncedSearch(searchText);
  const { data: ranking } = useSupplierRanking(job);
  const searchQuery = useSupplierRanking(job, search);

  const { attempts = [] } = job;
  const bestUntried = ranking?.find(({ supplierId }) => !findLastAttempt(attempts, supplierId));
  const supplier = chosenSupplier ?? bestUntried;
  const holderName = getPartyName(job.supplier);
  const isHeld = job.status === 'offered' || job.status === 'active';

  function sendOffer(): void {
    if (supplier) {
      onSend(supplier.supplierId);
    }
  }

  const { requestConfirmation, sheetProps } = useConfirmation(sendOffer);

  function renderOption(option: RankedSupplier): ReactElement {
    const attempt = findLastAttempt(attempts, option.supplierId);
    return (
      <SupplierOption
        supplier={option}
        selected={option.supplierId === supplier?.supplierId}
        disabled={isHeld && option.supplierId === job.supplierId}
        tag={attempt && getAttemptTag(attempt)}
        onPress={() => setChosenSupplier(option)}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ActionBar
          error={error}
          hint={job.status === 'offered' && supplier ? 'The current offer will be withdrawn.' : null}
          summary={supplier && <TradeMismatchNote supplier={supplier} workType={job.workType} />}
        >
          <Button
            label={supplier ? `Send to ${getPartyName(supplier)}` : 'Choose a supplier'}
            icon={supplier && 'paper-plane'}
            loading={isSending}
            disabled={!supplier}
            onPress={job.status === 'active' ? requestConfirmation : sendOffer}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={searchQuery}
        items={searchQuery.data && sortUntriedFirst(searchQuery.data, attempts)}
        searchText={search}
        getKey={(option) => option.id}
        renderItem={renderOption}
        empty={<NoSupplierState />}
        header={
          <>
            {job.status === 'active' && <Notice tone="warning" message={`${holderName} has accepted this job.`} />}
            <Card urgent={job.urgency === 'urgent'}>
              <ListRow icon={getWorkTypeIcon(job.workType)} title={job.workType} subtitle={job.damageDescription} />
            </Card>
            {Boolean(ranking?.length) && !bestUntried && (
              <Notice
                tone="info"
                message="You have asked all your suppliers. Ask one again, or add another."
                action={{ label: 'Add supplier', icon: 'add', onPress: () => navigation.navigate('SupplierForm') }}
              />
            )}
            <SectionHeader title="Offer it to" variant="field" />
            {(ranking?.length ?? 0) >= MIN_SEARCHABLE_COUNT && (
              <SearchField label="Search suppliers" value={searchText} onChangeText={setSearchText} />
            )}
          </>
        }
      />
      <ConfirmSheet
        {...sheetProps}
        destructive
        title={`Take this job from ${holderName}?`}
        message={
          job.onSiteSince
            ? 'They are on site. They will be checked out now and told that it is cancelled.'
            : 'They have accepted it and may be on their way. They will be told that it is cancelled.'
        }
        confirmLabel="Cancel and offer again"
        cancelLabel="Leave it with them"
      />
    </Screen>
  );
}
