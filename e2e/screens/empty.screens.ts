/** The lists and screens that no demo login reaches without data. */
import type { Me } from '@crewfold/api-client';

import { Company, getDate, PASSWORD } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { pressButton, pressButtons, signInAs } from '../support/preview';

const ROLES: Me['roles'] = ['manager', 'hr', 'sales', 'accountant', 'operator'];

async function createEmptyCompany() {
  const company = await Company.create();
  const { organisation } = await company.admin.get<Me>('/me');
  await company.admin.patch('/organisation', { enabledModules: [...organisation.enabledModules, 'factory'] });
  return { company, person: await company.addPerson({ name: 'Rana Yousef', roles: ROLES }) };
}

let emptyCompany: ReturnType<typeof createEmptyCompany> | undefined;

/** Each worker creates the organisation once. */
function getEmptyCompany() {
  emptyCompany ??= createEmptyCompany();
  return emptyCompany;
}

function defineEmptyScreen(name: string, buttonNames: RegExp[], tabName?: string): void {
  defineScreen(`${name}-empty`, {
    async open(page) {
      await signInAs(page, (await getEmptyCompany()).person);
      await pressButtons(page, ...buttonNames);
      if (tabName) {
        await page.getByRole('tab', { name: tabName }).click();
      }
    },
  });
}

defineEmptyScreen('crm-leads', [/^CRM/]);
defineEmptyScreen('crm-pipeline', [/^CRM/], 'Pipeline');
defineEmptyScreen('projects', [/^Projects/]);
defineEmptyScreen('estimations', [/^Projects/], 'Estimations');
defineEmptyScreen('people-board', [/^People/], 'Recruitment');
defineEmptyScreen('inventory', [/^Inventory/]);
defineEmptyScreen('finance', [/^Finance/]);
defineEmptyScreen('finance-sales', [/^Finance/, /^Sales/]);
defineEmptyScreen('finance-reports', [/^Finance/, /^Reports/]);
defineEmptyScreen('bundles-work-orders', [/^Manufacturing/, /^Work orders/]);
defineEmptyScreen('devices', [/^Devices/]);

defineScreen('first-password', {
  async open(page) {
    const { company } = await getEmptyCompany();
    const employee = { name: 'Omar Saleh', department: 'Civil', joinDate: getDate() };
    const { id: employeeId } = await company.admin.post('/employees', employee);
    await company.admin.post('/users', { employeeId, username: 'omar', password: PASSWORD });
    await page.getByLabel('Organisation code').fill(company.code);
    await pressButton(page, 'Sign in');
    await page.getByLabel('Username').fill('omar');
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await pressButton(page, 'Sign in');
    await page.getByText('Choose your own password').waitFor();
  },
});
