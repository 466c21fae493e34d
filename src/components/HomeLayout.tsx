import type { ReactNode } from 'react';

import { SectionTiles } from './SectionTiles';
import { QueryFallback, ScrollLayout, type QueryState, type TitleBarProps } from './ui';

interface HomeLayoutProps extends Pick<TitleBarProps, 'title' | 'trailing'> {
  query: QueryState;
  children: ReactNode;
}

/** The frame of a Home tab. Its tiles are the only way to most sections, so a failed load keeps them. */
export function HomeLayout({ query, children, ...titleProps }: HomeLayoutProps) {
  if (query.data === undefined && query.error) {
    return (
      <ScrollLayout isTab {...titleProps}>
        <QueryFallback query={query} />
        <SectionTiles />
      </ScrollLayout>
    );
  }
  return (
    <ScrollLayout isTab query={query} {...titleProps}>
      {children}
    </ScrollLayout>
  );
}
