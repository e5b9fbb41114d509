import type { ModuleKey } from '../../constants/access';

export const MODULE_DETAILS: Record<ModuleKey, { label: string; hint: string }> = {
  hr: { label: 'People and leave', hint: 'Employees, recruitment, leave and overtime' },
  attendance: { label: 'Attendance', hint: 'Check-in by selfie at your sites' },
  timesheets: { label: 'Timesheets', hint: 'Hours by project and task' },
  payroll: { label: 'Payroll', hint: 'Payslips and gratuity' },
  letters: { label: 'Letters', hint: 'Certificates and letters as PDFs' },
  crm: { label: 'CRM', hint: 'Leads, pipeline and inventory' },
  projects: { label: 'Projects', hint: 'Tasks and estimations' },
  finance: { label: 'Finance', hint: 'Sales, purchases, expenses and reports' },
  factory: { label: 'Manufacturing', hint: 'Production, warehouse, freight and devices' },
  retail: { label: 'Retail', hint: 'Billing for shops and distributors' },
  hospitality: { label: 'Hospitality', hint: 'Restaurants and hotels' },
  education: { label: 'Education', hint: 'Courses, library and labs' },
  construction: { label: 'Construction', hint: 'Construction, MEP and facade work' },
};

export const MODULE_KEYS = Object.keys(MODULE_DETAILS) as ModuleKey[];
