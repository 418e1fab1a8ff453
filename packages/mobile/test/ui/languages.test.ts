import { i18n } from '@/i18n';
import * as namespaces from '@/i18n/locales';

function placeholders(messages) {
  if (typeof messages === 'string') return [...new Set(messages.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, inner]) => [key, placeholders(inner)]),
  );
}

test.each(Object.entries(namespaces))(
  'French fills in the same values as English in %s',
  (_, { en, fr }) => {
    expect(placeholders(fr)).toEqual(placeholders(en));
  },
);

test('plurals work without Intl.PluralRules, as on a phone', () => {
  const unsynced = (count) => i18n.t('account:signOut.unsynced', { count, lng: 'fr' });
  expect(Intl.PluralRules).toBeUndefined();
  expect(unsynced(1)).toBe('1 modification n’est pas synchronisée');
  expect(unsynced(3)).toBe('3 modifications ne sont pas synchronisées');
});
