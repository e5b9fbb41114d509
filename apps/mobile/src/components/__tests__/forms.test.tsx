import { sendRequest } from '@crewfold/api-client';
import { fakeServer, recordRequests, replyWith, replyWithError, replyWithNetworkError } from '@crewfold/fake-server';
import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { Button, EmployeeField, FormScreen, NumberField, ReasonSheet } from '..';
import { renderScreen } from '../../__tests__/renderApp';
import { useApiForm, useDisclosure } from '../../hooks';
import { allowRecord, requireNumber } from '../../utils/fieldSchemas';

const schema = z.object({ hours: requireNumber('Enter the hours', { max: 24 }), employeeId: allowRecord() });

function EntryForm() {
  const navigation = useNavigation();
  const form = useApiForm({
    schema,
    defaultValues: { hours: '', employeeId: null },
    send: (values, { id }) => sendRequest({ method: 'POST', url: '/entries', data: { id, ...values } }),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title="New entry" form={form} submitLabel="Save">
      <NumberField control={form.control} name="hours" label="Hours" />
      <EmployeeField control={form.control} name="employeeId" label="Employee" />
    </FormScreen>
  );
}

async function renderForm(hours: string) {
  const { user } = await renderScreen(<EntryForm />);
  await user.paste(await screen.findByLabelText('Hours'), hours);
  return {
    user,
    pressButton: async (name: string | RegExp) => user.press(await screen.findByRole('button', { name })),
  };
}

beforeEach(() => fakeServer.use(replyWith('post', '/entries', {})));

describe('FormScreen', () => {
  it('sends parsed values and leaves without asking', async () => {
    const requests = recordRequests('post', '/entries');
    const { user, pressButton } = await renderForm('7,5');
    await pressButton(/^Employee/);
    await user.press(await screen.findByRole('radio', { name: /Priya Nair/ }));
    await pressButton('Save');
    expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ id: expect.any(String), hours: 7.5, employeeId: 'employee-3' });
  });

  it('shows a validation error without sending', async () => {
    const requests = recordRequests('post', '/entries');
    const { pressButton } = await renderForm('25');
    await pressButton('Save');
    expect(await screen.findByText('Enter 24 or less')).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it.each(['hours', 'fieldOutsideTheForm'])("shows the server's error for %s", async (fieldName) => {
    fakeServer.use(replyWithError('post', '/entries', 422, { fields: { [fieldName]: ['That day is full.'] } }));
    const { pressButton } = await renderForm('8');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('That day is full.');
  });

  it('retries a failed save with the same input and id', async () => {
    fakeServer.use(replyWithNetworkError('post', '/entries'));
    const requests = recordRequests('post', '/entries');
    const { pressButton } = await renderForm('8');
    await pressButton('Save');
    await screen.findByText('Connection needed');
    await pressButton('Save');
    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });

  it('sends once on a double tap', async () => {
    const requests = recordRequests('post', '/entries');
    await renderForm('8');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Previous screen');
    expect(requests).toHaveLength(1);
  });

  it('keeps the input when the user declines to discard it', async () => {
    const { pressButton } = await renderForm('8');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('8');
  });

  it('leaves when the user discards the input', async () => {
    const { pressButton } = await renderForm('8');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  });
});

describe('ReasonSheet', () => {
  function RefuseButton({ send }: { send: (reason: string) => Promise<void> }) {
    const sheet = useDisclosure();
    return (
      <>
        <Button label="Open" onPress={sheet.open} />
        <ReasonSheet
          title="Refuse leave"
          submitLabel="Refuse"
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          send={send}
        />
      </>
    );
  }

  async function submitReason(reason: string) {
    const send = jest.fn().mockResolvedValue(undefined);
    const { user } = await renderScreen(<RefuseButton send={send} />);
    await user.press(await screen.findByRole('button', { name: 'Open' }));
    await user.paste(screen.getByLabelText('Reason'), reason);
    await user.press(screen.getByRole('button', { name: 'Refuse' }));
    return send;
  }

  it('requires a reason', async () => {
    const send = await submitReason('  ');
    expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
    expect(send).not.toHaveBeenCalled();
  });

  it('sends the reason and closes', async () => {
    const send = await submitReason('Handover week');
    await waitFor(() => expect(screen.queryByText('Refuse leave')).toBeNull());
    expect(send).toHaveBeenCalledWith('Handover week', { id: expect.any(String) });
  });
});
