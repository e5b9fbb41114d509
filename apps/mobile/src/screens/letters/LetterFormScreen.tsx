import {
  createLetter,
  getListLetterRecipientsQueryKey,
  LetterTemplate,
  listLetterRecipients,
  previewLetter,
  type LetterRecipient,
} from '@crewfold/api-client';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import {
  Card,
  FormScreen,
  MonthField,
  OptionRow,
  RecordField,
  RowGroup,
  Sheet,
  SubmitButton,
  TextField,
  type RecordSource,
} from '../../components';
import { useApiAction, useApiForm, useDisclosure, useFormat } from '../../hooks';
import type { LettersStackParamList } from '../../navigation/LettersStack';
import type { DomainScreenProps } from '../../navigation/types';
import { allowText, requireChoice, requireRecord } from '../../utils/fieldSchemas';
import { LetterPage } from './LetterPage';
import { TEMPLATE_OPTIONS } from './letterTemplates';

const schema = z.object({
  template: z.enum(LetterTemplate),
  employeeId: requireRecord('Choose who it is for'),
  month: requireChoice('Choose a month'),
  message: allowText(600),
});

const recipientSource: RecordSource<LetterRecipient> = {
  getQueryKey: getListLetterRecipientsQueryKey,
  list: listLetterRecipients,
  toOption: ({ id, name, jobTitle, department, status }) => ({
    id,
    name,
    description: [jobTitle, department, status === 'exited' && 'Has left'].filter(Boolean).join(' · '),
  }),
  hasAvatars: true,
};

export function LetterFormScreen({ navigation, route }: DomainScreenProps<LettersStackParamList, 'LetterForm'>) {
  const currentMonth = useFormat().currentMonth();
  const previewSheet = useDisclosure();
  const form = useApiForm({
    schema,
    defaultValues: {
      template: 'appreciation',
      employeeId: route.params?.employee ?? null,
      month: currentMonth,
      message: '',
    },
    send: (values, { id }) => createLetter({ id, ...values }),
    invalidates: ['/letters', '/employees', '/home'],
    successMessage: 'Letter issued',
    onSuccess: ({ id }) => {
      previewSheet.close();
      navigation.replace('LetterDetail', { id });
    },
  });
  const { field: template } = useController({ control: form.control, name: 'template' });
  const preview = useApiAction({ send: previewLetter, onSuccess: previewSheet.open });
  const requestPreview = form.handleSubmit((values) => {
    Keyboard.dismiss();
    preview.mutate(values);
  });

  return (
    <FormScreen
      title="New letter"
      form={{ ...form, submit: requestPreview }}
      submitLabel={preview.isPending ? 'Preparing…' : 'Preview'}
      isSubmitDisabled={preview.isPending}
    >
      <View role="radiogroup" aria-label="Kind of letter">
        <RowGroup>
          {TEMPLATE_OPTIONS.map(({ value, label, description }) => (
            <OptionRow
              key={value}
              role="radio"
              label={label}
              description={description}
              isSelected={value === template.value}
              onPress={() => template.onChange(value)}
            />
          ))}
        </RowGroup>
      </View>
      <Card>
        <RecordField
          control={form.control}
          name="employeeId"
          label="Employee"
          icon="account-outline"
          source={recipientSource}
        />
        {template.value === 'employee_of_month' && (
          <MonthField control={form.control} name="month" label="Month" maxMonth={currentMonth} />
        )}
        <TextField
          control={form.control}
          name="message"
          label="Your own words"
          hint="Optional. It goes after the opening paragraph."
          multiline
        />
      </Card>
      <Sheet
        title="Preview"
        subtitle="Once issued, a letter cannot be changed."
        isOpen={previewSheet.isOpen}
        onClose={previewSheet.close}
      >
        {preview.data && <LetterPage template={template.value} content={preview.data} />}
        <SubmitButton form={form} label="Issue letter" />
      </Sheet>
    </FormScreen>
  );
}
