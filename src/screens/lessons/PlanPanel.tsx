import { memo, type ReactElement } from 'react';

import { Section } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { LastLessonCard } from './LastLessonCard';
import { LessonPlanCard } from './LessonPlanCard';
import type { OpenLesson } from './useOpenLesson';

export const PlanPanel = memo(function PlanPanel({ lesson }: { lesson: OpenLesson }): ReactElement {
  const { entry, lastEntry } = lesson;
  const { t } = useTranslation('lessons');
  return (
    <>
      {lastEntry && <LastLessonCard block={lastEntry} />}
      <LessonPlanCard lesson={entry.primary} />
      {entry.secondaries.map((secondary) => (
        <Section
          key={secondary.record?.id}
          title={t('plan.secondary', { period: secondary.period })}
        >
          <LessonPlanCard lesson={secondary} />
        </Section>
      ))}
    </>
  );
});
