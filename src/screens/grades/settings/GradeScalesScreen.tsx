import { useState, type ReactElement } from 'react';

import { EmptyState, Row, RowGroup, Screen, Skeleton, Text } from '../../../components';
import { formatClassName } from '../../../domain/classes';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useActiveClasses } from '../../../hooks/useRecords';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ClassTile } from '../../classes/ClassTile';
import { GradingSettingsSheet } from './GradingSettingsSheet';

export function GradeScalesScreen(): ReactElement {
  const { t } = useTranslation('grades');
  const navigation = useAppNavigation();
  const { formatMethod } = useGradeFormat();
  const classes = useActiveClasses();
  const [editedClassId, setEditedClassId] = useState<string | null>(null);
  const editedClass = classes?.find(({ id }) => id === editedClassId);

  return (
    <Screen title={t('settings.title')}>
      {!classes && <Skeleton rowCount={4} />}
      {classes?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('settings.empty')}
          hint={t('settings.emptyHint')}
          action={{
            label: t('settings.createClass'),
            onPress: () => navigation.navigate('ClassForm'),
          }}
        />
      )}
      {classes && classes.length > 0 && (
        <>
          <Text variant="caption" color="textSecondary">
            {t('settings.intro')}
          </Text>
          <RowGroup>
            {classes.map((schoolClass) => (
              <Row
                key={schoolClass.id}
                leading={<ClassTile schoolClass={schoolClass} />}
                title={formatClassName(schoolClass)}
                subtitle={formatMethod(schoolClass)}
                value={t(`scales.${schoolClass.gradeScale}`)}
                onPress={() => setEditedClassId(schoolClass.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {editedClass && (
        <GradingSettingsSheet schoolClass={editedClass} onClose={() => setEditedClassId(null)} />
      )}
    </Screen>
  );
}
