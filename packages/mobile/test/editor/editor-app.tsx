import { fireEvent, screen, within } from '@testing-library/react-native';
import { Stack, useLocalSearchParams } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { NewDocumentScreen } from '@/components/compose/NewDocumentScreen';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { UnfinishedWork } from '@/components/editor/UnfinishedWork';
import { Button, Text } from '@/components/ui';
import { useDraftInProgress } from '@/hooks/useDraftInProgress';
import { MemoryApi } from '../support/memory-api';
import { createHarness, press, settle } from '../support/render';
import { SAMPLE_DRAFT, SAMPLE_TRANSCRIPT } from '../support/samples';
import { resetPhone } from './native-audio';

jest.mock('expo-audio', () => jest.requireActual('./native-audio').expoAudio);
jest.mock('expo-file-system', () => jest.requireActual('./native-audio').expoFileSystem);

beforeEach(resetPhone);

function Preview() {
  const inProgress = useDraftInProgress();
  const { client_name, total_cents } = inProgress?.document ?? {};
  return (
    <Button label={`Send ${total_cents} to ${client_name}`} onPress={() => inProgress.send()} />
  );
}

const arrivalAt = (name) =>
  function Arrival() {
    return <Text>{`${name} of ${useLocalSearchParams().id}`}</Text>;
  };

/** New Document and the editor under the real router. The screens around them are only markers. */
export async function openApp(initialUrl, options = {}) {
  const harness = await createHarness(options);
  const view = renderRouter(
    {
      _layout: {
        default: () => <Stack screenOptions={{ headerShown: false }} />,
        unstable_settings: { initialRouteName: 'index' },
      },
      index: () => (
        <>
          <Text>Documents</Text>
          <UnfinishedWork />
        </>
      ),
      'documents/new': NewDocumentScreen,
      'documents/edit': EditorScreen,
      'documents/preview': Preview,
      'documents/send': arrivalAt('Sending'),
      'documents/[id]': arrivalAt('Detail'),
    },
    { initialUrl, wrapper: harness.wrapper },
  );
  await settle();
  return { ...harness, unmount: view.unmount };
}

/** Opens a saved draft for Mme Dupont: 3 days at 250.00, unless told otherwise. */
export async function openDraft(fields = {}, api = new MemoryApi()) {
  const { id } = api.addDocument({ client_id: api.addClient().id, ...fields });
  const app = await openApp(`/documents/edit?id=${id}`, { api });
  await screen.findByTestId('totals-bar');
  return { ...app, id, stored: () => api.documents.get(id) };
}

/** Goes through New Document, with the AI answering the sample draft as amended. */
export async function generateDraft(reply = {}, api = new MemoryApi()) {
  api.draft = { ...SAMPLE_DRAFT, ...reply };
  const app = await openApp('/documents/new', { api });
  type('Describe the work', SAMPLE_TRANSCRIPT);
  await press('Generate draft');
  await screen.findByTestId('totals-bar');
  return app;
}

export const aiLine = (fields = {}) => ({ ...SAMPLE_DRAFT.lines[0], ...fields });
export const line = (number) => within(screen.getAllByTestId('line')[number - 1]);
export const field = (label, scope = screen) => scope.getByLabelText(label);
export const button = (name) => screen.getByRole('button', { name });

export function type(label, text, scope = screen) {
  fireEvent.changeText(field(label, scope), text);
}

export function expectTotals(net, vat, gross) {
  expect(screen.getByTestId('totals-bar')).toHaveAccessibleName(
    `Total HT €${net}, VAT €${vat}, Total TTC €${gross}`,
  );
}

/** Leaves out a client that the description named and that isn't saved. */
export async function saveDraft() {
  await press('Save draft');
  if (screen.queryByText('Save with no client')) await press('Save with no client');
  await screen.findByText(/^Detail of/);
  await settle();
}
