import { createTaskEstimation, fakeServer, recordRequests, replyWith, replyWithPage } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const asSales = { user: { roles: ['employee' as const, 'sales' as const] } };

function renderDetail() {
  return renderRoute('Projects', { screen: 'EstimationDetail', params: { estimationId: 'estimation-1' } }, asSales);
}

function renderForm(estimationId?: string) {
  return renderRoute('Projects', { screen: 'EstimationForm', params: { taskId: 'task-1', estimationId } }, asSales);
}

describe('Estimation', () => {
  it('is still a draft while the user is asked whether it was sent', async () => {
    const requests = recordRequests('post', '/estimations/:id/send');
    const { user } = await renderDetail();

    await user.press(await screen.findByRole('button', { name: 'Send' }));
    await screen.findByText('Did you send it?');

    expect(requests).toHaveLength(0);
  });

  it('becomes sent when the user confirms after sharing', async () => {
    fakeServer.use(replyWith('post', '/estimations/:id/send', createTaskEstimation({ status: 'sent' })));
    const { user } = await renderDetail();

    await user.press(await screen.findByRole('button', { name: 'Send' }));
    await user.press(await screen.findByRole('button', { name: 'Mark as sent' }));

    expect(await screen.findByText('Marked as sent')).toBeOnTheScreen();
  });

  it('offers a copy in place of editing once it is sent', async () => {
    fakeServer.use(replyWith('get', '/estimations/:id', createTaskEstimation({ status: 'sent' })));

    await renderDetail();

    expect(await screen.findByRole('button', { name: 'Make a copy' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('updates the total with the percentage that covers the overhead lines', async () => {
    const crane = { kind: 'overhead', desc: 'Crane', qty: 1, rate: 250, amount: 250 } as const;
    const estimation = createTaskEstimation({ lines: [...createTaskEstimation().lines, crane] });
    fakeServer.use(replyWith('get', '/estimations/:id', estimation));
    const { user } = await renderForm(estimation.id);

    await user.press(await screen.findByRole('button', { name: 'Use 25%' }));

    expect(screen.getAllByText('AED 1,250.00')[0]).toBeOnTheScreen();
  });

  it('takes the name and price of a material from inventory', async () => {
    const item = { id: 'item-1', sku: 'GL-12', name: 'Glass', unit: 'm²', qty: 4, unitPrice: 210 };
    fakeServer.use(replyWithPage('/inventory', [item]));
    const { user } = await renderForm();

    await user.press(await screen.findByRole('button', { name: 'From inventory' }));
    await user.press(await screen.findByRole('radio', { name: /^Glass/ }));
    await user.press(await screen.findByRole('button', { name: 'Add line' }));

    expect(await screen.findByRole('button', { name: /^Glass \(m²\), 1 × 210.00/ })).toBeOnTheScreen();
  });

  it('starts from the list, by choosing a task', async () => {
    fakeServer.use(replyWithPage('/projects/summaries', []));
    const { user } = await renderRoute('Projects', { screen: 'ProjectsHome' }, asSales);

    await user.press(await screen.findByRole('tab', { name: 'Estimations' }));
    await user.press(screen.getAllByRole('button', { name: 'New estimation' })[0]!);
    await user.press(await screen.findByRole('radio', { name: /^Fix brackets/ }));

    expect(await screen.findByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
  });

  it('refuses to save without a line', async () => {
    const { user } = await renderForm();

    await user.press(await screen.findByRole('button', { name: 'Save draft' }));

    expect(await screen.findByText('Add a material or labour line.')).toBeOnTheScreen();
  });
});
