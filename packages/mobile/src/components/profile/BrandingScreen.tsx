import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';
import { Button, Notice, Screen, Section, Text, toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { useLogo, useProfile, useSaveLogo } from '@/hooks/useProfile';
import { pickLogo } from '@/lib/pick-logo';
import { DOCUMENT_ACCENTS } from '@/theme';
import { AccentPicker } from './AccentPicker';
import { LetterheadSample } from './LetterheadSample';
import { useChangeProfile } from './useChangeProfile';

export function BrandingScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const errorText = useErrorText();
  const isOnline = useOnline();
  const profile = useProfile();
  const logo = useLogo(profile.logo_id);
  const saveLogo = useSaveLogo();
  const changeProfile = useChangeProfile();

  const logoChange = useMutation({
    mutationFn: async (action: 'pick' | 'remove') => {
      const dataUri =
        action === 'pick'
          ? await pickLogo().catch(() => Promise.reject(new ApiError('invalid_logo')))
          : null;
      if (action === 'pick' && dataUri === null) return;
      await saveLogo.mutateAsync(dataUri);
      toast.success(t('saved'));
    },
  });
  const accentChange = useMutation({
    mutationFn: (accent_color: string) => changeProfile({ accent_color }),
    onSuccess: () => toast.success(t('saved')),
    // Quick taps on several colours are saved in order, so the last one wins.
    scope: { id: 'accent' },
  });
  const accent = accentChange.isPending
    ? accentChange.variables
    : (profile.accent_color ?? DOCUMENT_ACCENTS.violet);

  return (
    <Screen title={t('branding.title')}>
      <Text color="secondary">{t(isOnline ? 'branding.intro' : 'common:needsConnection')}</Text>
      <LetterheadSample name={profile.business_name} logo={logo.data} accent={accent} />
      <Section title={t('branding.logo')}>
        {logoChange.error && <Notice tone="danger" message={errorText(logoChange.error)} />}
        <Button
          variant="secondary"
          icon="image-outline"
          label={t(profile.logo_id ? 'branding.replaceLogo' : 'branding.chooseLogo')}
          loading={saveLogo.isPending}
          disabled={!isOnline}
          onPress={() => logoChange.mutate('pick')}
        />
        {profile.logo_id !== null && (
          <Button
            compact
            variant="dangerGhost"
            label={t('branding.removeLogo')}
            disabled={!isOnline || saveLogo.isPending}
            onPress={() => logoChange.mutate('remove')}
          />
        )}
      </Section>
      <Section title={t('branding.accent')}>
        {accentChange.error && <Notice tone="danger" message={errorText(accentChange.error)} />}
        <AccentPicker value={accent} onChange={accentChange.mutate} disabled={!isOnline} />
      </Section>
    </Screen>
  );
}
