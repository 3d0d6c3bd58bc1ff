import type { ReactElement, ReactNode } from 'react';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { Words } from './Words';

/** A line of text behind an icon. */
export function GlyphLine({
  icon,
  small,
  children,
}: {
  icon: GlyphName;
  small?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap={small ? 'xs' : 'md'} style={{ flexShrink: 1 }}>
      <Glyph name={icon} size={small ? 15 : 20} ink={small ? 'secondary' : 'accent'} />
      <Words variant={small ? 'small' : 'body'}>{children}</Words>
    </Row>
  );
}
