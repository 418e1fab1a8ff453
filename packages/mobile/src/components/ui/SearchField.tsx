import { LIMITS } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      hideLabel
      role="searchbox"
      placeholder={props.label}
      maxLength={LIMITS.maxNameChars}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="placeholder" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="placeholder"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: space.md, marginRight: -space.xs } });
