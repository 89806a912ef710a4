import { useState, type ReactElement } from 'react';

import { Avatar, Hero, Stack, Text } from '../../components';
import { AverageSheet } from '../../components/grades/AverageSheet';
import { formatClassName } from '../../domain/classes';
import { formatStudentName } from '../../domain/students';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useProgressFigures } from './useProgressFigures';
import type { StudentProgress } from './useStudentProgress';

export function StudentHero({ progress }: { progress: StudentProgress }): ReactElement {
  const { formatMethod } = useGradeFormat();
  const [isSumOpen, setIsSumOpen] = useState(false);
  const figures = useProgressFigures(progress, () => setIsSumOpen(true));
  const { schoolClass } = progress.table;
  const name = formatStudentName(progress.student);

  return (
    <>
      <Hero stripFigures={figures}>
        <Stack direction="row">
          <Avatar name={name} size={52} />
          <Stack grow gap={0}>
            <Text headingLevel={2} variant="subheading" color="onHero">
              {name}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {formatClassName(schoolClass)} · {schoolClass.schoolYear}
            </Text>
            <Text variant="label" color="onHeroSecondary">
              {formatMethod(schoolClass)}
            </Text>
          </Stack>
        </Stack>
      </Hero>
      {isSumOpen && (
        <AverageSheet title={name} average={progress.average} onClose={() => setIsSumOpen(false)} />
      )}
    </>
  );
}
