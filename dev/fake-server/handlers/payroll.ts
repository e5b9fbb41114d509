import type { GratuityBalance, PayrollRun, Payslip, PayslipDetail, PrintableDocument } from '@crewfold/api-client';

import { replyWith, replyWithNoContent, replyWithPage } from '../replies';

const AMOUNTS = { basic: 30000, allowances: 0, overtimePay: 625, adjustments: 0, deductions: 0, unrecovered: 0 };

export function createPayrollRun(overrides: Partial<PayrollRun> = {}): PayrollRun {
  return {
    ...AMOUNTS,
    id: 'run-1',
    month: '2027-03',
    status: 'draft',
    revision: 1,
    payslipCount: 1,
    reviewCount: 0,
    totals: 30625,
    gratuityTotal: 1750,
    gratuityToDate: 43750,
    gratuityJournalId: 'entry-1',
    salaryJournalId: null,
    calculatedAt: '2027-03-08T05:00:00Z',
    postedAt: null,
    postedByName: null,
    earlierDraftMonth: null,
    ...overrides,
  };
}

export function createPayslip(overrides: Partial<Payslip> = {}): Payslip {
  return {
    ...AMOUNTS,
    id: 'payslip-1',
    runId: 'run-1',
    month: '2027-03',
    status: 'draft',
    employeeId: 'employee-1',
    employeeName: 'Omar Saleh',
    department: 'Projects',
    jobTitle: 'Site engineer',
    joinDate: '2025-03-01',
    exitDate: null,
    overtimeHours: 4,
    net: 30625,
    previousNet: 30000,
    absentDays: [],
    reviewReasons: [],
    ...overrides,
  };
}

export function createPayslipDetail(overrides: Partial<PayslipDetail> = {}): PayslipDetail {
  return {
    ...createPayslip(),
    employeeNumber: 'E-001',
    iban: 'AE070331234567890123456',
    monthlyBasic: 30000,
    yearsOfService: 2,
    gratuityToDate: 43750,
    lines: [
      { section: 'earnings', description: 'Basic pay', explanation: 'Full month', amount: 30000, itemId: null },
      { section: 'earnings', description: 'Overtime', explanation: '4 h × 125.00 × 1.25', amount: 625, itemId: null },
    ],
    ...overrides,
  };
}

export const payrollHandlers = [
  replyWithPage('/payroll/runs', [createPayrollRun()]),
  replyWith('post', '/payroll/runs', createPayrollRun()),
  replyWith('get', '/payroll/runs/:id', createPayrollRun()),
  replyWith('post', '/payroll/runs/:id/post', createPayrollRun({ status: 'posted' })),
  replyWithPage('/payroll/runs/:id/payslips', [createPayslip()]),
  replyWith('post', '/payroll/items', { id: 'item-1' }),
  replyWithNoContent('delete', '/payroll/items/:id'),
  replyWithPage('/payslips', [createPayslip({ status: 'posted' })]),
  replyWith<GratuityBalance>('get', '/payslips/gratuity', { openingBalance: 0, toDate: 43750, lastMonth: '2027-03' }),
  replyWith<PrintableDocument>('get', '/payslips/:id/document', { html: '<p>Payslip</p>', fileName: 'payslip.pdf' }),
];
