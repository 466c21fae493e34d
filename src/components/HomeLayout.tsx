import type { ReactNode } from 'react';

import { SectionTiles } from './SectionTiles';
import { QueryFallback, ScrollLayout, type QueryState, type TitleBarProps } from './ui';

interface HomeLayoutProps extends Pick<TitleBarProps, 'title' | 'trailing'> {
  query: QueryState;
  /** The links to the other screens. */
  menu?: ReactNode;
  children: ReactNode;
}

/** The frame of a Home tab. Its menu is the only way to most sections, so a failed load keeps it. */
export function HomeLayout({
  query,
  menu = <SectionTiles />,
  children,
  ...titleProps
}: HomeLayoutProps) {
  if (query.data === undefined && query.error) {
    return (
      <ScrollLayout isTab {...titleProps}>
        <QueryFallback query={query} />
        {menu}
      </ScrollLayout>
    );
  }
  return (
    <ScrollLayout isTab query={query} {...titleProps}>
      {children}
    </ScrollLayout>
  );
}
