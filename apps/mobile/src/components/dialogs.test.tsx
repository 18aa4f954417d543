import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useState } from 'react';
import { getCurrentRoute, pressButton, renderScreen } from '@test/render-app';
import { navigationRef, openPlans } from '@/navigation/navigation-ref';
import { Button } from './button';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { useDiscardGuard } from './use-discard-guard';

function EditedForm() {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(true);
  function save() {
    allowLeaving();
    navigation.goBack();
  }
  return <Screen footer={<Button label="Save" onPress={save} />} />;
}

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return <Sheet visible={isVisible} title="Cover note" onClose={() => setIsVisible(false)} />;
}

describe('useDiscardGuard', () => {
  it('stays on the form when the user keeps editing', async () => {
    await renderScreen(EditedForm);

    await pressButton('Back');
    await pressButton('Keep editing');

    await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
    expect(getCurrentRoute().name).toBe('ScreenUnderTest');
  });

  it('leaves when the user discards', async () => {
    await renderScreen(EditedForm);

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  it('leaves without asking after a save', async () => {
    await renderScreen(EditedForm);

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });
});

describe('Sheet', () => {
  it('closes on the system back action', async () => {
    await renderScreen(OpenSheet);
    await screen.findByText('Cover note');

    fireEvent(screen.getByText('Cover note'), Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');

    expect(screen.queryByText('Cover note')).toBeNull();
  });

  it('hides while another screen is on top, and returns afterwards', async () => {
    await renderScreen(OpenSheet);
    await screen.findByText('Cover note');

    act(() => openPlans());
    expect(screen.queryByText('Cover note', { includeHiddenElements: true })).toBeNull();

    act(() => navigationRef.goBack());
    expect(screen.getByText('Cover note')).toBeOnTheScreen();
  });
});
