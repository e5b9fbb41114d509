import {
  AccountType,
  createAccount,
  deleteAccount,
  updateAccount,
  useGetAccount,
  type Account,
} from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Card,
  ChoiceField,
  FormScreen,
  Notice,
  QueryScreen,
  SwitchField,
  TextField,
  toOptions,
} from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { buildDeletePrompt, useApiForm, useConfirmedAction } from '../../../hooks';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { requireText } from '../../../utils/fieldSchemas';
import { ACCOUNT_TYPE_LABELS } from './accountSource';

type Props = DomainScreenProps<FinanceStackParamList, 'AccountForm'>;

function allowsPayments(type: Account['type']): boolean {
  return type === 'asset' || type === 'liability';
}

const schema = z
  .object({
    name: requireText('Enter a name', 80),
    code: requireText('Enter a code', 16),
    type: z.enum(AccountType),
    isPaymentAccount: z.boolean(),
    isArchived: z.boolean(),
  })
  .transform((values) => ({ ...values, isPaymentAccount: values.isPaymentAccount && allowsPayments(values.type) }));

function DeleteAccountButton({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const deletion = useConfirmedAction({
    prompt: buildDeletePrompt('Delete this account?', 'Only an account without entries can be deleted.'),
    send: () => deleteAccount(id),
    invalidates: FINANCE_PATHS,
    successMessage: 'Account deleted',
    onSuccess: onDeleted,
  });

  return <Button variant="danger" label="Delete account" isLoading={deletion.isPending} onPress={deletion.request} />;
}

function AccountForm({ account, navigation }: { account?: Account; navigation: Props['navigation'] }) {
  const form = useApiForm({
    schema,
    defaultValues: {
      name: account?.name ?? '',
      code: account?.code ?? '',
      type: account?.type ?? 'expense',
      isPaymentAccount: account?.isPaymentAccount ?? false,
      isArchived: account?.isArchived ?? false,
    },
    send: (values, { id }) => (account ? updateAccount(account.id, values) : createAccount({ id, ...values })),
    invalidates: FINANCE_PATHS,
    successMessage: 'Account saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormScreen title={account ? 'Edit account' : 'New account'} form={form} submitLabel="Save account">
      <Card>
        <TextField control={control} name="name" label="Name" returnKeyType="next" />
        <TextField
          control={control}
          name="code"
          label="Code"
          hint="Accounts are listed in the order of their codes."
          autoCorrect={false}
        />
      </Card>
      {account?.systemKey ? (
        <Notice message="Crewfold posts to this account, so only its name and code can change." />
      ) : (
        <>
          <Card>
            <ChoiceField control={control} name="type" label="Type" options={toOptions(ACCOUNT_TYPE_LABELS)} />
            {allowsPayments(type) && (
              <SwitchField
                control={control}
                name="isPaymentAccount"
                label="Used for payments"
                hint="Cash, a bank account or a card"
              />
            )}
            {account && (
              <SwitchField
                control={control}
                name="isArchived"
                label="Archived"
                hint="It stays in reports, and takes no new entries"
              />
            )}
          </Card>
          {account && <DeleteAccountButton id={account.id} onDeleted={() => navigation.pop(2)} />}
        </>
      )}
    </FormScreen>
  );
}

function EditAccountForm({ id, navigation }: { id: string; navigation: Props['navigation'] }) {
  const query = useGetAccount(id);
  return (
    <QueryScreen title="Edit account" query={query} isForm>
      {(account) => <AccountForm account={account} navigation={navigation} />}
    </QueryScreen>
  );
}

export function AccountFormScreen({ navigation, route: { params } }: Props) {
  return params ? <EditAccountForm id={params.id} navigation={navigation} /> : <AccountForm navigation={navigation} />;
}
