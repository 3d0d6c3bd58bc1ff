import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Words } from './Words';

type MessageProps = { text: string | null | undefined };

/** On a phone, a role alone makes a screen reader say nothing. */
function useSpoken(text: MessageProps['text']): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Why something was refused. */
export function Problem({ text }: MessageProps): ReactElement | null {
  useSpoken(text);
  return text ? (
    <Words variant="small" ink="danger" role="alert">
      {text}
    </Words>
  ) : null;
}

/** How something turned out. */
export function Outcome({ text }: MessageProps): ReactElement | null {
  useSpoken(text);
  return text ? (
    <Words role="status" centred>
      {text}
    </Words>
  ) : null;
}
