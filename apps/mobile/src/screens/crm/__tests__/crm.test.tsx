import type { Lead, OpportunityDetail } from '@crewfold/api-client';
import { fakeServer, replyWith, replyWithError, replyWithPage } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const salesperson = { user: { roles: ['sales' as const] } };
const contact = { name: 'Dune Towers', contactName: 'Samir Aoun', contactPhone: '+971 4 555 0142' };
const lead: Lead = {
  ...contact,
  id: 'lead-1',
  source: 'Tender',
  notes: '',
  status: 'new',
  opportunityId: null,
  createdAt: '2027-03-01T05:00:00Z',
};
const opportunity: OpportunityDetail = {
  ...contact,
  id: 'opportunity-1',
  leadId: lead.id,
  title: 'Curtain wall',
  value: 320000,
  stage: 'proposal',
  stageChangedAt: lead.createdAt,
  saleId: null,
  saleStatus: null,
  lines: [],
};

function renderOpportunity(overrides: Partial<OpportunityDetail> = {}) {
  fakeServer.use(
    replyWith('get', '/opportunities/:id', { ...opportunity, ...overrides }),
    replyWithPage('/opportunities/:id/history', []),
  );
  return renderRoute('Crm', { screen: 'OpportunityDetail', params: { id: opportunity.id } }, salesperson);
}

it("dials the lead's number on a tap", async () => {
  fakeServer.use(replyWith('get', '/leads/:id', lead));
  const { user, services } = await renderRoute('Crm', { screen: 'LeadDetail', params: { id: lead.id } }, salesperson);
  const dialPhoneNumber = jest.spyOn(services.system, 'dialPhoneNumber');

  await user.press(await screen.findByRole('button', { name: /^Call Samir Aoun/ }));

  expect(dialPhoneNumber).toHaveBeenCalledWith(lead.contactPhone);
});

it('says why a win was refused', async () => {
  const message = 'Not enough Glass panel: 2 pcs left, and this needs 3.';
  fakeServer.use(replyWithError('patch', '/opportunities/:id', 422, { message }));
  const { user } = await renderOpportunity();

  await user.press(await screen.findByRole('button', { name: 'Move to' }));
  await user.press(await screen.findByRole('radio', { name: /^Won/ }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('offers no change once the sale is posted', async () => {
  await renderOpportunity({ stage: 'won', saleStatus: 'posted' });

  expect(await screen.findByText(/this deal is final/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move to' })).toBeNull();
});

it('opens a new lead, where it can be converted', async () => {
  fakeServer.use(replyWith('post', '/leads', lead), replyWith('get', '/leads/:id', lead));
  const { user } = await renderRoute('Crm', { screen: 'LeadForm' }, salesperson);

  await user.paste(await screen.findByLabelText('Customer'), lead.name);
  await user.press(screen.getByRole('button', { name: 'Save lead' }));

  expect(await screen.findByRole('button', { name: 'Convert to opportunity' })).toBeOnTheScreen();
});

it('asks for the value of a deal that has none', async () => {
  const { user } = await renderOpportunity({ value: 0 });

  await user.press(await screen.findByRole('button', { name: /^Add a value or items/ }));

  expect(await screen.findByRole('button', { name: 'Save opportunity' })).toBeOnTheScreen();
});

it("leads from a deal to its lead's details", async () => {
  fakeServer.use(replyWith('get', '/leads/:id', lead));
  const { user } = await renderOpportunity();

  await user.press(await screen.findByRole('button', { name: /^Lead details/ }));

  expect(await screen.findByText('Tender')).toBeOnTheScreen();
});

it('totals the open deals, without the won and lost ones', async () => {
  const stages = ['prospect', 'negotiation', 'won', 'lost'].map((stage) => ({ stage, count: 1, totalValue: 100 }));
  fakeServer.use(
    replyWith('get', '/opportunities/pipeline', { stages }),
    replyWithPage('/leads', []),
    replyWith('get', '/leads/counts', {}),
  );

  await renderRoute('Crm', { screen: 'CrmHome' }, salesperson);

  expect(await screen.findByText('AED 200 in open deals')).toBeOnTheScreen();
});
