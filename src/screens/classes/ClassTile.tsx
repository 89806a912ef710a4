import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon } from '../../components';
import { radii } from '../../config/tokens';
import type { SchoolClass } from '../../domain/records';
import { useClassAccent } from '../../hooks/useClassAccent';
import { getSubjectIcon } from './subjectIcon';

/** The subject's icon in the colour that the class has in the timetable. */
export function ClassTile({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const accent = useClassAccent(schoolClass.id);
  return (
    <Box style={[styles.tile, { backgroundColor: accent.fill }]}>
      <Icon name={getSubjectIcon(schoolClass.subject)} size={20} color={accent.text} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
