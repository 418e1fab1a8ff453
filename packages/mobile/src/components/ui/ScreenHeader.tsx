import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { column, makeStyles, size, space } from '@/theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  back: boolean;
  actions?: IconButtonProps[];
}

export function ScreenHeader({ title, back, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {back && (
          <IconButton
            icon="arrow-back"
            color="onHeader"
            label={t('actions.back')}
            onPress={goBack}
          />
        )}
        <Text
          role="heading"
          variant={back ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, !back && styles.inset]}
        >
          {title}
        </Text>
        {actions?.map((action) => (
          <IconButton key={action.label} color="onHeader" {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.header,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  inset: { paddingHorizontal: space.md },
}));
