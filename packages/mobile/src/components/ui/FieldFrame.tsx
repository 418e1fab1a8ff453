import { FIELD_ERROR_CODES } from '@saybill/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { makeStyles, radius, space, textStyles } from '@/theme';
import { useKeptInSight } from './FieldScroller';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the layout already says it. */
  hideLabel?: boolean;
  optional?: boolean;
  /** Shown beside the label, such as a chip. */
  badge?: ReactNode;
  hint?: string;
  /** A doubt that doesn't stop a save. */
  warning?: string;
  /** A shared schema's error code, which is translated here, or a finished sentence. */
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function FieldError({ error }: { error: string }): ReactElement {
  const { t } = useTranslation('validation');
  const code = FIELD_ERROR_CODES.find((known) => known === error);
  const message = code ? t(code) : error;
  useAnnouncement(message);
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}

function FieldNote({
  error,
  warning,
  hint,
}: Pick<FieldProps, 'error' | 'warning' | 'hint'>): ReactElement | null {
  if (error) return <FieldError error={error} />;
  if (warning)
    return (
      <Text variant="caption" color="warning" role="status">
        {warning}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  ) : null;
}

/** The label, box and note that every kind of field shares. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  badge,
  hint,
  warning,
  error,
  disabled,
  style,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const keptInSight = useKeptInSight(focused);
  return (
    <View {...keptInSight} style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text variant="label" color="secondary" style={styles.label}>
            {label}
          </Text>
          {badge}
          {optional && (
            <Text variant="caption" color="placeholder">
              {t('optional')}
            </Text>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          Boolean(warning) && styles.doubtful,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {children}
      </View>
      <FieldNote error={error} warning={warning} hint={hint} />
    </View>
  );
}

const INNER_HEIGHT = 46;

export const useFieldStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  doubtful: { borderColor: colors.warning, boxShadow: `0 0 0 3px ${colors.warningTint}` },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.neutralTint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INNER_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    // The box shows the focus, so the browser's own ring would double it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: INNER_HEIGHT,
    paddingHorizontal: space.md,
  },
}));
