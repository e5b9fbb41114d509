import {
  createLetterRecord,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNetworkError,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const PRIYA = { id: 'employee-priya', name: 'Priya Nair' };

function renderForm(employee?: typeof PRIYA) {
  return renderRoute('Letters', { screen: 'LetterForm', params: { employee } }, { user: { roles: ['hr'] } });
}

function renderLetter(role: 'hr' | 'employee') {
  return renderRoute('Letters', { screen: 'LetterDetail', params: { id: 'letter-1' } }, { user: { roles: [role] } });
}

it('offers an employee no way to write a letter', async () => {
  await renderRoute('Letters', { screen: 'LetterList' }, { user: { roles: ['employee'] } });
  await screen.findByText('Letter of appreciation');
  expect(screen.queryByRole('button', { name: 'New letter' })).toBeNull();
});

it('asks who the letter is for before the preview', async () => {
  const { user } = await renderForm();
  await user.press(await screen.findByRole('button', { name: 'Preview' }));
  expect(await screen.findByText('Choose who it is for')).toBeOnTheScreen();
});

it('issues the letter only from its preview', async () => {
  const requests = recordRequests('post', '/letters');
  const { user } = await renderForm(PRIYA);
  await user.press(await screen.findByRole('button', { name: 'Preview' }));
  await screen.findByText('Thank you for your work.');
  expect(requests).toHaveLength(0);

  await user.press(screen.getByRole('button', { name: 'Issue letter' }));

  expect(await screen.findByText('LTR-2027-0001')).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({ employeeId: PRIYA.id, template: 'appreciation' });
});

it('shows why the server refuses a preview', async () => {
  fakeServer.use(replyWithError('post', '/letters/preview', 422, { message: 'Priya Nair has not started work yet.' }));
  const { user } = await renderForm(PRIYA);
  await user.press(await screen.findByRole('button', { name: 'Preview' }));
  expect(await screen.findByText('Priya Nair has not started work yet.')).toBeOnTheScreen();
});

it('shares the filed PDF without printing it again', async () => {
  const { user, services } = await renderLetter('employee');
  fakeServer.use(replyWith('get', '/letters/letter-1/pdf', {}));
  const requests = recordRequests('get', '/letters/letter-1/pdf');
  const printToPdf = jest.spyOn(services.documents, 'printToPdf');
  const shareFile = jest.spyOn(services.documents, 'shareFile');

  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'LTR-2027-0001.pdf' })));
  expect(requests).toHaveLength(1);
  expect(printToPdf).not.toHaveBeenCalled();
});

describe('a letter without a filed PDF', () => {
  beforeEach(() => fakeServer.use(replyWith('get', '/letters/letter-1', createLetterRecord({ pdfPath: '' }))));

  it('is printed on the phone when it is shared', async () => {
    const { user, services } = await renderLetter('employee');
    const printToPdf = jest.spyOn(services.documents, 'printToPdf');
    const shareFile = jest.spyOn(services.documents, 'shareFile');

    await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

    await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'letter.pdf' })));
    expect(printToPdf).toHaveBeenCalledWith({ html: '<p>Letter</p>', name: 'letter.pdf' });
  });

  it('is printed and uploaded when HR opens it', async () => {
    const requests = recordRequests('post', '/letters/letter-1/pdf');
    await renderLetter('hr');
    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it('offers a retry when the upload fails', async () => {
    fakeServer.use(replyWithNetworkError('post', '/letters/letter-1/pdf'));
    await renderLetter('hr');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
