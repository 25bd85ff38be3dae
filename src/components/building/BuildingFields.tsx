import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { spacing } from '../../theme';
import { MAX_NOTE_LENGTH } from '../../utils/validation';
import { FormTextField } from '../ui';

const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
// An English keyboard would otherwise "correct" Italian names.
const PROPER_NAME_PROPS = { ...NEXT_KEY_PROPS, autoCapitalize: 'words', autoCorrect: false } as const;

export function BuildingFields(): ReactElement {
  const streetField = useRef<TextInput>(null);
  const cityField = useRef<TextInput>(null);
  const postcodeField = useRef<TextInput>(null);
  const provinceField = useRef<TextInput>(null);

  return (
    <>
      <FormTextField
        name="name"
        label="Name"
        placeholder="e.g. Condominio Aurora"
        {...PROPER_NAME_PROPS}
        onSubmitEditing={() => streetField.current?.focus()}
      />
      <FormTextField
        ref={streetField}
        name="street"
        label="Street and number"
        placeholder="e.g. Via Solferino 18"
        {...PROPER_NAME_PROPS}
        onSubmitEditing={() => cityField.current?.focus()}
      />
      <FormTextField
        ref={cityField}
        name="city"
        label="City"
        placeholder="e.g. Milano"
        {...PROPER_NAME_PROPS}
        onSubmitEditing={() => postcodeField.current?.focus()}
      />
      <View style={styles.row}>
        <FormTextField
          ref={postcodeField}
          name="postcode"
          label="Postcode"
          placeholder="e.g. 20121"
          inputMode="numeric"
          style={styles.rowField}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => provinceField.current?.focus()}
        />
        <FormTextField
          ref={provinceField}
          name="province"
          label="Province"
          placeholder="e.g. MI"
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.rowField}
        />
      </View>
      <FormTextField
        name="accessNotes"
        label="Access notes (optional)"
        placeholder="Keys, door codes, main valves"
        hint="A supplier sees these only after accepting a job here, until it ends."
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rowField: { flex: 1 },
});
