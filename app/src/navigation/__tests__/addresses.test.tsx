import { screen } from '@testing-library/react-native';
import { arriveAt, aUser, renderApp, signIn } from '@testing';
import { Linking } from 'react-native';
import { commonMessages } from '@/context';
import { addresses } from '../addresses';
import '../../../testing/wholeApp';

const { Tabs, ...stacked } = addresses.member.screens;
const links = Object.entries({ ...Tabs.screens, ...stacked }).map(([name, address]) => {
  const pattern = typeof address === 'string' ? address : address.path;
  return [name, `bogosa://${pattern.replace(/\/:\w+\?/, '').replace(/:\w+/, 'gone')}`] as const;
});

// The server refuses every call here, as it would for a link to something that was deleted.
it.each(links)('opens %s from %s without crashing', async (name, link) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link);
  await signIn(aUser({ isCreator: true, isSeller: true, shopName: 'Dewy Lab' }));
  await renderApp();
  await arriveAt(name);
  expect(screen.queryByText(commonMessages.en.unexpected)).toBeNull();
});

it('follows the launch link even if the phone is slow to report it', async () => {
  const late = () => new Promise<string>((resolve) => setTimeout(resolve, 200, 'bogosa://orders'));
  jest.spyOn(Linking, 'getInitialURL').mockImplementationOnce(late);
  await signIn();
  await renderApp();
  await arriveAt('Orders');
});

it('opens the feed for a link that names no screen', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('bogosa://nothing/here');
  await signIn();
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
});
