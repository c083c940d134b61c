import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The browser URL pattern. Parameters that it does not name go in the query string. */
  path: string;
  /** A function, so that the screen's module is evaluated on first use. */
  getComponent: () => ComponentType<never>;
  /** Opened from a tab, the screen stays in that tab's stack. Other screens cover the tab bar. */
  showsTabBar?: boolean;
}

export type RouteDefinitions<Params> = Record<keyof Params, RouteDefinition>;
