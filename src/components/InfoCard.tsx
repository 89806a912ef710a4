import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '../config/icons';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface InfoCardProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** A card with a heading and an explanation, followed by `children`. */
export function InfoCard({ icon, title, text, children }: InfoCardProps): ReactElement {
  return (
    <Card>
      <Stack>
        <Stack direction="row">
          <IconTile icon={icon} />
          <Stack grow>
            <Text headingLevel={2} variant="bodyStrong">
              {title}
            </Text>
          </Stack>
        </Stack>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
