import type { IconName } from '../../config/icons';

/** English and German subject names and timetable codes. The first match applies. */
const SUBJECT_ICONS: readonly (readonly [RegExp, IconName])[] = [
  [/^(math|ma?$)/, 'calculator-outline'],
  [/^(sport|physical ed|(sp|pe)$)/, 'basketball-outline'],
  [/^(physi[ck]|ph$)/, 'magnet-outline'],
  [/^(chem|science|naturwiss|ch$)/, 'flask-outline'],
  [/^(bio|bi$)/, 'leaf-outline'],
  [/^(comput|informati|(if|inf|it)$)/, 'code-slash-outline'],
  [/^(deutsch|german|literat|de?$)/, 'book-outline'],
  [/^(engl|french|franz|spani|latin|latein|italien|italian|[efl]$)/, 'language-outline'],
  [/^(histor|geschichte|ge$)/, 'hourglass-outline'],
  [/^(geo|erdkunde|ek$)/, 'earth-outline'],
  [/^(musi[ck]|mu$)/, 'musical-notes-outline'],
  [/^(kunst|(arts?|ku)$)/, 'color-palette-outline'],
];

export function getSubjectIcon(subject: string): IconName {
  const name = subject.trim().toLowerCase();
  return SUBJECT_ICONS.find(([pattern]) => pattern.test(name))?.[1] ?? 'people-outline';
}
