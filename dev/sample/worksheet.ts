import type { ReportDocument } from '../../src/domain/reports/document';

export const SAMPLE_WORKSHEET: ReportDocument = {
  title: 'Fractions, decimals and percentages',
  subject: '7b Maths',
  language: 'en',
  orientation: 'portrait',
  facts: [],
  tables: [
    {
      title: 'Fill in the gaps',
      columns: [{ label: 'Fraction' }, { label: 'Decimal' }, { label: 'Percentage' }],
      rows: [
        ['1/2', '', ''],
        ['', '0.25', ''],
        ['', '', '60 %'],
        ['3/8', '', ''],
      ],
    },
  ],
  baseName: 'Fractions worksheet',
  formatPageNumber: String,
};
