import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Button } from './Button';
import { Card } from './Card';
import { Glyph, type GlyphName } from './Glyph';
import { Column } from './Layout';
import type { Action } from './Tappable';
import { Words } from './Words';

export function Emblem({ icon }: { icon: GlyphName }): ReactElement {
  return (
    <View style={useStyles().emblem}>
      <Glyph name={icon} size={28} ink="accent" />
    </View>
  );
}

interface NoticeProps {
  icon: GlyphName;
  title: string;
  body?: string;
  action?: ComponentProps<typeof Button>;
  onRetry?: Action;
}

/** An empty, failed or offline state: what is the matter, and what to do next. */
export function Notice({ icon, title, body, action, onRetry }: NoticeProps): ReactElement {
  return (
    <Card>
      <Column style={useStyles().message}>
        <Emblem icon={icon} />
        <Words variant="heading" level={2} centred>
          {title}
        </Words>
        {body ? (
          <Words ink="secondary" centred>
            {body}
          </Words>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {onRetry && <Button kind="secondary" icon="refresh" label={commonText.retry} onPress={onRetry} />}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  message: { alignItems: 'center', paddingVertical: GAP.md },
  emblem: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.round,
    backgroundColor: palette.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
