import { createMe, createOrganisation } from '@crewfold/fake-server';

import { ACCESS, isAllowed, type ModuleKey, type Role } from '../access';

function createUser(roles: Role[], enabledModules: ModuleKey[]) {
  return createMe({ roles, organisation: createOrganisation({ enabledModules }) });
}

it.each<[keyof typeof ACCESS, Role[], ModuleKey[], boolean]>([
  ['everyone', ['employee'], [], true],
  ['attendance', ['employee'], ['attendance'], true],
  ['attendance', ['employee', 'admin'], ['hr'], false],
  ['payroll', ['employee', 'hr'], ['payroll'], true],
  ['payroll', ['employee', 'hr'], ['hr'], false],
  ['payroll', ['manager', 'accountant', 'admin'], ['payroll'], false],
  ['inventory', ['operator'], ['retail'], true],
  ['inventory', ['sales'], ['projects'], false],
])('%s with roles %j and modules %j is allowed: %s', (ruleName, roles, modules, expected) => {
  expect(isAllowed(createUser(roles, modules), ACCESS[ruleName])).toBe(expected);
});
