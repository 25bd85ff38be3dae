import type { ReactElement } from 'react';
import * as Yup from 'yup';

import { ApiForm } from '../../components/form/ApiForm';
import { FormDiscardGuard } from '../../components/form/FormDiscardGuard';
import { PhoneField } from '../../components/form/PhoneField';
import { SubmitBar } from '../../components/form/SubmitBar';
import { WorkTypeField } from '../../components/form/WorkTypeField';
import { DetailHeader, FormScreen, FormTextField, QueryFallback, ScrollScreen } from '../../components/ui';
import { useSaveSupplier } from '../../hooks/supplier/useSupplierMutations';
import { useSupplier } from '../../hooks/supplier/useSuppliers';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootStackScreenProps } from '../../navigation/types';
import type { SupplierLink, SupplierLinkInput } from '../../types/api';
import { getSupplierLinkName } from '../../utils/suppliers';
import { nameSchema, phoneSchema } from '../../utils/validation';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';

const supplierSchema = Yup.object({
  email: Yup.string().trim().lowercase().required(EMAIL_MESSAGE).email(EMAIL_MESSAGE),
  trade: nameSchema.required('Choose a trade.'),
  phone: phoneSchema,
});

interface SupplierFormProps {
  /** The link to edit. Without one, the form invites a supplier. */
  link?: SupplierLink;
}

function SupplierForm({ link }: SupplierFormProps): ReactElement {
  const closeScreen = useCloseScreen();
  const saveSupplier = useSaveSupplier(link?.id);

  async function submitValues(values: Record<keyof SupplierLinkInput, string>): Promise<void> {
    const { email, trade, phone } = supplierSchema.cast(values);
    const { status } = await saveSupplier.mutateAsync({ email, trade, phone: phone || null });
    if (link) {
      closeScreen('Supplier saved');
    } else {
      closeScreen(status === 'active' ? 'Supplier added' : 'Invitation sent');
    }
  }

  return (
    <ApiForm
      initialValues={{ email: link?.email ?? '', trade: link?.trade ?? '', phone: link?.phone ?? '' }}
      validationSchema={supplierSchema}
      onSubmit={submitValues}
    >
      <FormScreen
        header={
          <DetailHeader
            title={link ? 'Edit supplier' : 'New supplier'}
            subtitle={link && getSupplierLinkName(link)}
            leftButton="close"
          />
        }
        footer={
          link ? (
            <SubmitBar label="Save changes" icon="checkmark" />
          ) : (
            <SubmitBar label="Send invitation" icon="paper-plane" />
          )
        }
      >
        <FormTextField
          name="email"
          label="E-mail address"
          placeholder="name@example.com"
          hint={
            link ? 'To use another address, add it as a new supplier.' : 'The Google address that they sign in with.'
          }
          editable={!link}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <WorkTypeField name="trade" label="Trade" wrap />
        <PhoneField hint="Lets you call them while a job is waiting for their reply." />
      </FormScreen>
      <FormDiscardGuard />
    </ApiForm>
  );
}

interface ExistingSupplierFormProps {
  linkId: string;
}

function ExistingSupplierForm({ linkId }: ExistingSupplierFormProps): ReactElement {
  const query = useSupplier(linkId);
  return query.data ? (
    <SupplierForm link={query.data} />
  ) : (
    <ScrollScreen header={<DetailHeader title="Edit supplier" leftButton="close" />}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}

export function SupplierFormScreen({ route }: RootStackScreenProps<'SupplierForm'>): ReactElement {
  const linkId = route.params?.linkId;
  return linkId ? <ExistingSupplierForm linkId={linkId} /> : <SupplierForm />;
}
