import { act, renderHook, waitFor } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { navigationRef } from '../navigation/navigationRef';
import { useAccountStore } from '../stores/accountStore';
import { usePendingShareStore } from '../stores/pendingShareStore';
import { usePendingShareLink, useShareLinkCapture } from './useShareLinks';

jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('../navigation/navigationRef', () => ({ navigationRef: { navigate: jest.fn() } }));

async function receiveLink(url: string) {
  renderHook(useShareLinkCapture);
  const [, listener] = jest.mocked(addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

test('a link that arrives while signed out opens after sign-in', async () => {
  useAccountStore.setState({ status: 'signedOut' });
  await receiveLink('crossweight://app/shared/7kq4-m9xd');
  renderHook(usePendingShareLink);
  await waitFor(() => expect(navigationRef.navigate).toHaveBeenCalledWith('SharedSetup', { code: '7KQ4M9XD' }));
});

test('a link that arrives while signed in is left to the navigator', async () => {
  useAccountStore.setState({ status: 'signedIn' });
  await receiveLink('crossweight://app/shared/7KQ4M9XD');
  expect(usePendingShareStore.getState().code).toBeNull();
});
