import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface ProgressStepProps {
  label: string;
  state: 'done' | 'busy' | 'next';
}

export function ProgressStep({ label, state }: ProgressStepProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row aria-busy={state === 'busy'}>
      <View style={styles.mark}>
        {state === 'busy' && <ActivityIndicator aria-hidden color={colors.accent} />}
        {state === 'done' && <Icon name="checkmark-circle" size={24} color="success" />}
        {state === 'next' && <Icon name="ellipse-outline" size={24} color="placeholder" />}
      </View>
      <Text
        variant={state === 'busy' ? 'strong' : 'body'}
        color={state === 'next' ? 'secondary' : 'text'}
        style={styles.words}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 40, height: 24, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
