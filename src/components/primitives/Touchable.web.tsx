import type { ReactElement } from 'react';

import { startLongPress } from './longPress';
import type { TouchableProps } from './props';
import { clickOnRelease } from './touchRelease';
import { resolveWebStyle } from './webStyle';

/** The browser handles the keyboard and the pressed state, so a press renders nothing. */
export function Touchable({
  accessible,
  role = 'button',
  feedback,
  // Safari tabs to a button only if it has this attribute.
  tabIndex = 0,
  onPress,
  onLongPress,
  style,
  testID,
  ...props
}: TouchableProps): ReactElement {
  return (
    <button
      {...props}
      {...resolveWebStyle('box', style)}
      type="button"
      role={role}
      tabIndex={tabIndex}
      data-testid={testID}
      onClick={() => onPress?.()}
      onPointerDown={
        onLongPress && !props.disabled ? (event) => startLongPress(event, onLongPress) : undefined
      }
      onTouchStart={clickOnRelease}
    />
  );
}
