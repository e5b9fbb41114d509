import { deleteLedgerEntry, postLedgerEntry, useGetLedgerEntry, type LedgerEntry } from '@crewfold/api-client';

import { Button, IconButton, QueryView, Screen, Text } from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { buildDeletePrompt, useConfirmedAction, useDisclosure } from '../../../hooks';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { isAccessRevoked } from '../../../utils/queries';
import { EntryDetails } from './EntryDetails';
import { getEntryTypeName, hasPayments, isFullyReversed } from './entryLabels';
import { PaymentSheet } from './PaymentSheet';
import { ReversalSheet } from './ReversalSheet';

const POST_PROMPT = {
  title: 'Post this entry?',
  message: 'It will count in your reports. After that it can be reversed, but not edited.',
  confirmLabel: 'Post',
};

function getAllowedActions(entry: LedgerEntry | undefined) {
  if (!entry || entry.source === 'payroll') {
    return {};
  }
  const isDraft = entry.status === 'draft';
  return {
    canEdit: isDraft && entry.source !== 'bundle',
    canDelete: isDraft && entry.source === 'manual',
    canPost: isDraft,
    canPay: entry.outstanding > 0,
    canReverse: !isDraft && !entry.reversesId && !isFullyReversed(entry),
  };
}

export function EntryDetailScreen({ navigation, route }: DomainScreenProps<FinanceStackParamList, 'EntryDetail'>) {
  const { id } = route.params;
  const query = useGetLedgerEntry(id);
  const paymentSheet = useDisclosure();
  const reversalSheet = useDisclosure();
  const posting = useConfirmedAction({
    prompt: POST_PROMPT,
    send: () => postLedgerEntry(id),
    invalidates: FINANCE_PATHS,
    successMessage: 'Entry posted',
  });
  const deletion = useConfirmedAction({
    prompt: buildDeletePrompt('Delete this draft?', 'Any stock that it moved goes back to what it was.'),
    send: () => deleteLedgerEntry(id),
    invalidates: FINANCE_PATHS,
    successMessage: 'Draft deleted',
    onSuccess: () => navigation.goBack(),
  });
  const loadedEntry = isAccessRevoked(query.error) ? undefined : query.data;
  const { canEdit, canDelete, canPost, canPay, canReverse } = getAllowedActions(loadedEntry);

  return (
    <Screen
      title={loadedEntry ? getEntryTypeName(loadedEntry) : 'Entry'}
      onRefresh={query.refetch}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label="Edit draft"
            onPress={() => navigation.navigate('EntryForm', { id })}
          />
        )
      }
      footer={
        (canPost && <Button label="Post entry" isLoading={posting.isPending} onPress={posting.request} />) ||
        (canPay && <Button label="Record a payment" onPress={paymentSheet.open} />)
      }
    >
      <QueryView query={query}>
        {(entry) => (
          <>
            <EntryDetails
              entry={entry}
              onOpenEntry={(relatedId) => navigation.push('EntryDetail', { id: relatedId })}
            />
            {canDelete && (
              <Button variant="danger" label="Delete draft" isLoading={deletion.isPending} onPress={deletion.request} />
            )}
            {canReverse && hasPayments(entry) && (
              <Text variant="caption" isCentered>
                To reverse this entry, open its payments and reverse them first.
              </Text>
            )}
            {canReverse && !hasPayments(entry) && (
              <Button variant="danger" icon="undo" label="Reverse entry" onPress={reversalSheet.open} />
            )}
            <PaymentSheet entry={entry} isOpen={paymentSheet.isOpen} onClose={paymentSheet.close} />
            <ReversalSheet entry={entry} isOpen={reversalSheet.isOpen} onClose={reversalSheet.close} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
