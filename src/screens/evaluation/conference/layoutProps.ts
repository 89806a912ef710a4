import type { ReactElement } from 'react';

import type { Evaluation } from '../../../domain/evaluation';
import type { ShowAverage } from '../useAverageSheet';

export interface ConferenceLayoutProps {
  evaluation: Evaluation;
  header: ReactElement;
  showAverage: ShowAverage;
}
