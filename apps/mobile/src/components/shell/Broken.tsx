import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/spacing';
import { commonText } from '../../i18n/common';
import { Notice } from '../kit/Notice';

export function Broken({ retry }: { retry(): unknown }): ReactElement {
  return (
    <View style={styles.middle}>
      <Notice icon="leaf-outline" {...commonText.broken} onRetry={retry} />
    </View>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center', padding: GAP.xl } });
