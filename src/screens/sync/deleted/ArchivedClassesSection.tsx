import type { ReactElement } from 'react';

import { IconButton, Row, RowGroup, Section, Text } from '../../../components';
import { formatClassName } from '../../../domain/classes';
import type { SchoolClass } from '../../../domain/records';
import { useTranslation } from '../../../i18n/useTranslation';
import { useErase } from './useErase';

export function ArchivedClassesSection({
  classes,
}: {
  classes: readonly SchoolClass[];
}): ReactElement {
  const { t } = useTranslation('sync');
  const eraseRecords = useErase();

  return (
    <Section title={t('deleted.archivedClasses')}>
      <RowGroup>
        {classes.map((record) => {
          const title = `${formatClassName(record)} (${record.schoolYear})`;
          return (
            <Row
              key={record.id}
              icon="archive-outline"
              tone="neutral"
              title={formatClassName(record)}
              subtitle={record.schoolYear}
              accessory={
                <IconButton
                  icon="trash-outline"
                  label={t('deleted.eraseNamed', { title })}
                  onPress={() => eraseRecords([{ table: 'classes', record }], title)}
                />
              }
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('deleted.archivedHint')}
      </Text>
    </Section>
  );
}
