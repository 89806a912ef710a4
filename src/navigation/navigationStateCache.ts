import type { InitialState } from '@react-navigation/native';

import { TABS_ROUTE } from './tabs';

const HOME_STATE: InitialState = { routes: [{ name: TABS_ROUTE }] };

/** Outlives the navigator, which is unmounted while the app is locked. Holds ids only. */
export class NavigationStateCache {
  private uid: string | undefined;
  private state: InitialState | undefined;

  /** Returns the state to start in. `undefined` leaves the choice to the URL. */
  restoreState(uid: string | undefined): InitialState | undefined {
    if (this.uid !== uid) this.clearState();
    this.uid = uid;
    return this.state;
  }

  readonly saveState = (state: InitialState | undefined): void => {
    this.state = state;
  };

  /** Makes the next navigator open Today, if there has been one before. */
  clearState(): void {
    if (this.uid !== undefined) this.state = HOME_STATE;
  }
}
