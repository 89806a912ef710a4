import { useCallback, useState, type ReactElement } from 'react';

import { AverageSheet } from '../../components/grades/AverageSheet';
import type { Average } from '../../domain/grading/averages';

export type ShowAverage = (title: string, average: Average) => void;

/** Returns a function that opens the sum behind an average, and the sheet to render for it. */
export function useAverageSheet(): { showAverage: ShowAverage; averageSheet: ReactElement | null } {
  const [content, setContent] = useState<{ title: string; average: Average } | null>(null);
  return {
    showAverage: useCallback((title, average) => setContent({ title, average }), []),
    averageSheet: content && <AverageSheet {...content} onClose={() => setContent(null)} />,
  };
}
