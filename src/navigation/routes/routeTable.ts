import type { ComponentType } from 'react';

/** The URL pattern and the screen of each route. A screen receives its params as props. */
export type RouteTable<ParamList> = {
  [Name in keyof ParamList]: {
    path: string;
    component: ComponentType<
      ParamList[Name] extends undefined ? object : NonNullable<ParamList[Name]>
    >;
  };
};
