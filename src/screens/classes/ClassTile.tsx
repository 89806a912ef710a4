import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { radii } from '../../config/tokens';
import type { SchoolClass } from '../../domain/records';
import { useClassAccent } from '../../hooks/useClassAccent';

/** A tile in the colour that the class has in the timetable. */
export function ClassTile({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const accent = useClassAccent(schoolClass.id);
  return (
    <View style={[styles.tile, { backgroundColor: accent.fill }]}>
      <Icon name="people-outline" size={20} color={accent.text} />
    </View>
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
