import { useState, type ReactElement } from 'react';
import { string } from 'yup';
import { create } from 'zustand';

import { AppText, Avatar, BottomSheet, Button, ListRow, TextField } from '../../src/components/ui';
import type { IdentityService } from '../../src/services/device/types';
import { DEMO_ACCOUNTS } from './demoAccounts';

const emailSchema = string().required().email();

interface ChooserState {
  resolveRequest: ((idToken: string | null) => void) | null;
}

const useChooserStore = create<ChooserState>(() => ({ resolveRequest: null }));

/** Opens `AccountChooser`. The development server accepts an e-mail address as an ID token. */
export const identity: IdentityService = {
  requestIdToken: () => new Promise((resolveRequest) => useChooserStore.setState({ resolveRequest })),
};

interface AccountSheetProps {
  onDone: (email: string | null) => void;
}

function AccountSheet({ onDone }: AccountSheetProps): ReactElement {
  const [outcome, setOutcome] = useState<{ email: string | null } | null>(null);
  const [typedEmail, setTypedEmail] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submitTypedEmail(): void {
    const email = typedEmail.trim();
    if (emailSchema.isValidSync(email)) {
      setOutcome({ email });
    } else {
      setError('Enter an e-mail address, such as anna@example.com.');
    }
  }

  return (
    <BottomSheet
      visible={outcome === null}
      title="Choose an account"
      onClose={() => setOutcome({ email: null })}
      onHidden={() => onDone(outcome?.email ?? null)}
      footer={<Button label="Use this address" onPress={submitTypedEmail} />}
    >
      <AppText variant="callout" color="secondary">
        In development this list replaces Google. A new address starts a new account.
      </AppText>
      {DEMO_ACCOUNTS.map(({ email, name, description }) => (
        <ListRow
          key={email}
          title={name}
          subtitle={`${description}\n${email}`}
          maxLineCount={0}
          leading={<Avatar name={name} />}
          onPress={() => setOutcome({ email })}
        />
      ))}
      <TextField
        label="Another e-mail address"
        value={typedEmail}
        error={error}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setTypedEmail}
        onSubmitEditing={submitTypedEmail}
      />
    </BottomSheet>
  );
}

export function AccountChooser(): ReactElement | null {
  const { resolveRequest } = useChooserStore();
  if (resolveRequest === null) {
    return null;
  }
  return (
    <AccountSheet
      onDone={(email) => {
        useChooserStore.setState({ resolveRequest: null });
        resolveRequest(email);
      }}
    />
  );
}
