import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressStep } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SendStep } from '@/sending/send-steps';
import type { Channel } from './useSending';

const STEPS: Record<Channel, SendStep[]> = {
  email: ['syncing', 'numbering', 'printing', 'mailing'],
  share: ['syncing', 'numbering', 'printing'],
};

export function SendProgress({
  channel,
  step,
}: {
  channel: Channel;
  step: SendStep;
}): ReactElement {
  const { t } = useTranslation('send');
  const reached = STEPS[channel].indexOf(step);
  useAnnouncement(t(`steps.${step}`));

  return (
    <Card testID="send-progress">
      {STEPS[channel].map((name, index) => (
        <ProgressStep
          key={name}
          label={t(`steps.${name}`)}
          state={index < reached ? 'done' : index === reached ? 'busy' : 'next'}
        />
      ))}
    </Card>
  );
}
