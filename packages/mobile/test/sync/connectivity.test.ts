import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { watchConnectivity } from '@/lib/connectivity';

jest.mock('axios', () => ({ head: jest.fn() }));
jest.useFakeTimers();

const serverAnswers = (status: number) => jest.mocked(axios.head).mockResolvedValue({ status });

async function netInfoReports(isConnected: boolean | null, isInternetReachable: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  serverAnswers(204);
  watchConnectivity();
});

it('has NetInfo contact our server and no other', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: '/api/v1/health', useNativeReachability: false }),
  );
});

it('is online until told otherwise, and follows airplane mode', async () => {
  await netInfoReports(null, null);
  expect(onlineManager.isOnline()).toBe(true);
  await netInfoReports(false, false);
  expect(onlineManager.isOnline()).toBe(false);
  await netInfoReports(true, null);
  expect(onlineManager.isOnline()).toBe(true);
});

it('is offline on Wi-Fi that does not reach our server, whatever Android thinks of it', async () => {
  serverAnswers(200);
  await netInfoReports(true, false);
  await netInfoReports(true, true);
  expect(onlineManager.isOnline()).toBe(false);

  serverAnswers(204);
  await jest.advanceTimersByTimeAsync(3000);
  expect(onlineManager.isOnline()).toBe(true);
});

it('is online on a network that reaches our server but not the internet', async () => {
  await netInfoReports(true, false);
  expect(onlineManager.isOnline()).toBe(true);
});

it('does not wait for NetInfo to give up before it asks a silent server', async () => {
  jest.mocked(axios.head).mockRejectedValue(new Error('timeout'));
  await netInfoReports(true, null);
  expect(onlineManager.isOnline()).toBe(false);
});
