import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type * as api from '@crewfold/api-client';
import { addDays, format } from 'date-fns';
import { toZonedTime } from 'date-fns-tz';

import { API_URL, SERVER_ENVIRONMENT, SERVER_SCRIPT } from './environment';

const TIMEZONE = 'Asia/Dubai';
const TEMPORARY_PASSWORD = 'temporary-password-1';
export const PASSWORD = 'end-to-end-password-1';

type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

/** Returns the organisation's date `dayOffset` days from today, as YYYY-MM-DD. */
export function getDate(dayOffset = 0): string {
  return format(addDays(toZonedTime(new Date(), TIMEZONE), dayOffset), 'yyyy-MM-dd');
}

async function sendRequest<Reply>(method: Method, path: string, body?: object, accessToken?: string): Promise<Reply> {
  const isJson = !(body instanceof FormData);
  const response = await fetch(`${API_URL}/api/v1${path}`, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Reply;
}

/** A login, and API calls made as that user. A call throws unless the server answers 2xx. */
export class Person {
  readonly password = PASSWORD;

  constructor(
    readonly organisationCode: string,
    readonly username: string,
    readonly employeeId: string,
    private readonly accessToken: string,
  ) {}

  get<Reply>(path: string): Promise<Reply> {
    return sendRequest('GET', path, undefined, this.accessToken);
  }

  post<Reply = { id: string }>(path: string, body?: object): Promise<Reply> {
    return sendRequest('POST', path, body, this.accessToken);
  }

  patch<Reply = { id: string }>(path: string, body: object): Promise<Reply> {
    return sendRequest('PATCH', path, body, this.accessToken);
  }
}

type NewPerson = Partial<api.EmployeeInputRequest> & { name: string; roles?: api.Me['roles'] };

/** An organisation of one test's own, in AED and Asia/Dubai. */
export class Company {
  private constructor(
    readonly code: string,
    /** Has the employee, hr and admin roles. */
    readonly admin: Person,
  ) {}

  /** Runs `create_organisation`, then makes every weekday a working day so that tests pass on any date. */
  static async create(): Promise<Company> {
    const code = `test-${randomUUID().slice(0, 8)}`;
    const options = ['--code', code, '--name', 'Test Contracting', '--currency', 'AED', '--timezone', TIMEZONE];
    await promisify(execFile)(
      SERVER_SCRIPT,
      [
        'python',
        'manage.py',
        'create_organisation',
        ...options,
        '--admin-username',
        'admin',
        '--admin-name',
        'Amal Karim',
      ],
      { env: { ...process.env, ...SERVER_ENVIRONMENT, ADMIN_PASSWORD: PASSWORD } },
    );
    const credentials = { organisationCode: code, username: 'admin', password: PASSWORD };
    const { access } = await sendRequest<api.TokenPair>('POST', '/auth/login', credentials);
    const { employeeId } = await sendRequest<api.Me>('GET', '/me', undefined, access);
    const admin = new Person(code, 'admin', employeeId, access);
    await admin.patch('/organisation', { workingDays: [1, 2, 3, 4, 5, 6, 7] });
    return new Company(code, admin);
  }

  /** Adds an employee of two years' service, with a login whose first password is already replaced. */
  async addPerson({ roles = [], ...values }: NewPerson): Promise<Person> {
    const defaults = { department: 'Projects', joinDate: getDate(-731), monthlyBasic: 30000, status: 'active' };
    const { id: employeeId } = await this.admin.post('/employees', { ...defaults, ...values });
    const username = values.name.toLowerCase().replaceAll(' ', '.');
    const login = { username, password: TEMPORARY_PASSWORD };
    await this.admin.post('/users', { ...login, employeeId, roles: ['employee', ...roles] });
    const first = await sendRequest<api.TokenPair>('POST', '/auth/login', { ...login, organisationCode: this.code });
    const passwords = { currentPassword: TEMPORARY_PASSWORD, newPassword: PASSWORD };
    const { access } = await sendRequest<api.TokenPair>('POST', '/auth/password', passwords, first.access);
    return new Person(this.code, username, employeeId, access);
  }
}
