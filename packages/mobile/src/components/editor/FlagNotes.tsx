import type { Flag } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { confirmFlag } from '@/draft/edit-draft';
import { useDraft } from '@/hooks/useDraft';
import { haptics } from '@/lib/haptics';
import { makeStyles, radius, space } from '@/theme';

function FlagNote({ flag, lineId }: { flag: Flag; lineId?: string }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const edit = useDraft((state) => state.edit);
  const currency = useDraft((state) => state.draft.currency);
  const reason = flag.field === 'lines' && flag.reason === 'unclear' ? 'left_out' : flag.reason;
  const subject = t(`flags.subjects.${flag.field}`);

  function confirm(): void {
    haptics.selection();
    edit((draft) => confirmFlag(draft, flag, lineId));
  }

  return (
    <Row gap="sm" testID="flag" style={styles.note}>
      <Column gap="none" fill>
        <Text variant="badge" color="warning">
          {t('flags.check', { subject })}
        </Text>
        <Text variant="caption" color="warning">
          {t(`flags.reasons.${reason}`, { currency })}
          {flag.words ? ` ${t('flags.said', { words: flag.words })}` : ''}
        </Text>
      </Column>
      <Touchable
        label={t('flags.confirmSubject', { subject })}
        singleTap
        onPress={confirm}
        style={styles.confirm}
      >
        <Icon name="checkmark-circle-outline" size={24} color="warning" />
        <Text variant="tiny" color="warning">
          {t('flags.confirm')}
        </Text>
      </Touchable>
    </Row>
  );
}

/** Why each value needs checking, with a way to say that it is right. */
export function FlagNotes({
  flags,
  lineId,
}: {
  flags: Flag[];
  lineId?: string;
}): ReactElement | null {
  if (flags.length === 0) return null;
  return (
    <Column gap="sm">
      {flags.map((flag, index) => (
        <FlagNote key={index} flag={flag} lineId={lineId} />
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
  confirm: { alignItems: 'center' },
}));
