import { useState, type KeyboardEvent, type ReactElement } from 'react';

import type { Point } from '../domain/seating/geometry';
import { findFocusTarget, type ArrowKeyGroupProps } from './arrowKeyNavigation';
import { Text } from './Text';

function getCenter(element: Element): Point {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  // Alt+Left and Cmd+Left are the browser's Back.
  if (event.altKey || event.metaKey) return;
  const buttons = Array.from(
    event.currentTarget.querySelectorAll<HTMLElement>('[role="button"]'),
    (element) => ({ element, ...getCenter(element) }),
  );
  const focusedButton = buttons.find(({ element }) => element === event.target);
  const target = focusedButton && findFocusTarget(buttons, focusedButton, event.key);
  if (!target) return;
  event.preventDefault();
  target.element.focus();
}

/** Moves the focus among its buttons by the arrow keys, Home and End. */
export function ArrowKeyGroup({ label, hint, children }: ArrowKeyGroupProps): ReactElement {
  // The hint stays once shown: hiding it on blur would move the buttons during a click.
  const [showsHint, setShowsHint] = useState(false);
  return (
    <>
      {showsHint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <div
        role="toolbar"
        aria-label={label}
        aria-orientation="vertical"
        onKeyDown={moveFocus}
        onKeyUp={() => setShowsHint(true)}
      >
        {children}
      </div>
    </>
  );
}
