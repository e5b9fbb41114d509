import type { LetterTemplate } from '@crewfold/api-client';

import type { IconName } from '../../components';
import type { Accent } from '../../constants/theme';

interface TemplateAppearance {
  label: string;
  description: string;
  icon: IconName;
  accent: Accent;
}

export const LETTER_TEMPLATES: Record<LetterTemplate, TemplateAppearance> = {
  appreciation: {
    label: 'Appreciation',
    description: 'Thank someone for their work',
    icon: 'heart-outline',
    accent: 'pink',
  },
  employee_of_month: {
    label: 'Employee of the month',
    description: 'An award for one month',
    icon: 'trophy-outline',
    accent: 'warning',
  },
  experience: {
    label: 'Experience certificate',
    description: 'Role and dates of employment',
    icon: 'file-certificate-outline',
    accent: 'blue',
  },
};

export const TEMPLATE_OPTIONS = (Object.keys(LETTER_TEMPLATES) as LetterTemplate[]).map((value) => ({
  value,
  ...LETTER_TEMPLATES[value],
}));
