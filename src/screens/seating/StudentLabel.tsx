import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Text } from '../../components';
import { maxFontScales } from '../../config/tokens';
import type { Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';

export function StudentLabel({ student }: { student: Student }): ReactElement {
  return (
    <>
      <Avatar name={formatStudentName(student)} size={30} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixedFrame}
        style={styles.name}
      >
        {student.firstName || student.lastName}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  name: { letterSpacing: -0.3, userSelect: 'none' },
});
