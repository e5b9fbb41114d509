import type { Letter, LetterContent, LetterRecipient, PrintableDocument } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

const LETTER_CONTENT: LetterContent = {
  organisationName: 'Al Noor Contracting',
  organisationAddress: 'Al Quoz, Dubai',
  date: '8 March 2027',
  title: 'Letter of appreciation',
  subtitle: '',
  recipientName: 'Priya Nair',
  recipientRole: 'Draughtsperson · Projects',
  paragraphs: ['Thank you for your work.'],
  signatoryName: 'Noor Farouk',
  signatoryTitle: 'HR manager',
};

export function createLetterRecord(overrides: Partial<Letter> = {}): Letter {
  return {
    id: 'letter-1',
    employeeId: 'employee-priya',
    employeeName: 'Priya Nair',
    template: 'appreciation',
    reference: 'LTR-2027-0001',
    issuedAt: '2027-03-08T05:00:00Z',
    pdfPath: '/letters/letter-1/pdf',
    content: LETTER_CONTENT,
    ...overrides,
  };
}

export const letterHandlers = [
  replyWithPage<Letter>('/letters', [createLetterRecord()]),
  replyWithPage<LetterRecipient>('/letters/recipients', []),
  replyWith<Letter>('post', '/letters', createLetterRecord()),
  replyWith<LetterContent>('post', '/letters/preview', LETTER_CONTENT),
  replyWith<Letter>('get', '/letters/letter-1', createLetterRecord()),
  replyWith<PrintableDocument>('get', '/letters/:id/document', { html: '<p>Letter</p>', fileName: 'letter.pdf' }),
  replyWith<Letter>('post', '/letters/:id/pdf', createLetterRecord()),
];
