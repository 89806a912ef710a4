import type { AccentColors } from '../config/palettes';
import { selectActiveClasses } from '../store/records/selectors';
import { useAppSelector } from './useStore';
import { useAppTheme } from './useTheme';

/**
 * The colour of a loaded class. Active classes take the accents in turn, because a hash of the id
 * would give several of ten classes the same one. An archived class is grey.
 */
export function useClassAccent(classId: string): AccentColors {
  const { accents, tones } = useAppTheme();
  const index = useAppSelector(
    (state) => selectActiveClasses(state)?.findIndex(({ id }) => id === classId) ?? -1,
  );
  return accents[index % accents.length] ?? tones.neutral;
}
