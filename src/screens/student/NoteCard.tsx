import type { ReactElement } from 'react';

import { Card, Stack, Text, type Tone } from '../../components';

interface NoteCardProps {
  caption: string;
  text: string;
  tone?: Tone;
  onPress?: () => void;
}

export function NoteCard({
  caption,
  text,
  tone = 'primary',
  onPress,
}: NoteCardProps): ReactElement {
  return (
    <Card stripe={tone} onPress={onPress}>
      <Stack gap={2}>
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
        <Text>{text}</Text>
      </Stack>
    </Card>
  );
}
