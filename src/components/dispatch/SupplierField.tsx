import { useState, type ReactElement } from 'react';

import type { SupplierSelection } from '../../hooks/dispatch/useSupplierSelection';
import type { RankedSupplier } from '../../types/api';
import { getShortlist } from '../../utils/supplierChoice';
import { Notice } from '../ui';
import { FieldGroup } from './FieldGroup';
import { OptionsFallback } from './OptionsFallback';
import { SupplierOption } from './SupplierOption';
import { SupplierPicker } from './SupplierPicker';

interface SupplierFieldProps {
  selection: SupplierSelection;
  error?: string;
  onSelect: (supplierId: string) => void;
}

export function SupplierField({ selection, error, onSelect }: SupplierFieldProps): ReactElement {
  const { criteria, query, ranking, supplier, isSupplierRemoved } = selection;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);
  const shortlist = getShortlist(ranking ?? [], supplier);
  const hasMoreSuppliers = (ranking?.length ?? 0) > shortlist.length;

  function renderOption(option: RankedSupplier): ReactElement {
    return (
      <SupplierOption
        key={option.id}
        supplier={option}
        selected={option.supplierId === supplier?.supplierId}
        onPress={() => {
          onSelect(option.supplierId);
          setIsPickerVisible(false);
        }}
      />
    );
  }

  return (
    <FieldGroup
      title="Supplier"
      action={
        hasMoreSuppliers ? { label: 'See all', 'aria-label': 'See all suppliers', onPress: openPicker } : undefined
      }
      error={error}
    >
      {isSupplierRemoved && (
        <Notice tone="warning" message="The supplier of this draft is no longer in your list. Choose another." />
      )}
      {ranking === undefined ? <OptionsFallback query={query} subject="suppliers" /> : shortlist.map(renderOption)}
      <SupplierPicker
        title="Choose a supplier"
        visible={isPickerVisible}
        criteria={criteria}
        renderOption={renderOption}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldGroup>
  );
}
