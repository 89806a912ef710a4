import { createInstance } from 'i18next';

import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';
import { createReportFormat } from '../../src/screens/evaluation/documents/reportFormat';

const i18n = createInstance();
void i18n.init({ resources: { en, de }, initAsync: false, interpolation: { escapeValue: false } });

export const ENGLISH = createReportFormat(i18n, 'en');
export const GERMAN = createReportFormat(i18n, 'de');
