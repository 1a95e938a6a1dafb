import { Children, type ReactNode } from 'react';
import { useLargeText } from '@/hooks/useTextScale';
import { Column, Row } from './Stack';

/** Equal columns, which stack when text is enlarged. */
export function SideBySide({ children }: { children: ReactNode }) {
  if (useLargeText()) return <Column gap="sm">{children}</Column>;
  return <Row top>{Children.map(children, (child) => child && <Column fill>{child}</Column>)}</Row>;
}
