import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { Page } from '@/services/apis/pagination';
import { usePagedQuery } from '@/services/queries/usePagedQuery';
import { buildPage } from '@test/apiMock';
import { renderWithProviders } from '@test/render';

import { PagedList } from './PagedList';

const fetchPage = jest.fn<Promise<Page<string>>, []>();

function NameList({ filterItem }: { filterItem?: (name: string) => boolean }): ReactElement {
  const query = usePagedQuery({ queryKey: ['names'], fetchPage });

  return (
    <PagedList
      query={query}
      getItemKey={(name) => name}
      filterItem={filterItem}
      renderItem={(name) => <AppText>{name}</AppText>}
      skeleton={<AppText>Skeleton</AppText>}
      emptyState={<AppText>Empty</AppText>}
    />
  );
}

async function renderLoadedList(): Promise<void> {
  fetchPage.mockResolvedValueOnce(buildPage(['Lamp']));
  await renderWithProviders(<NameList />);
  await screen.findByText('Lamp');
}

async function pullToRefresh(): Promise<void> {
  const [scrollView] = screen.container.queryAll((view) => view.type === 'RCTScrollView');
  await act(() => scrollView?.props.refreshControl.props.onRefresh());
}

test('an item on two pages is shown once', async () => {
  fetchPage.mockResolvedValueOnce(buildPage(['Lamp', 'Chair'], true));
  fetchPage.mockResolvedValueOnce(buildPage(['Chair', 'Tent']));

  await renderWithProviders(<NameList />);

  await screen.findByText('Tent');
  expect(screen.getAllByText('Chair')).toHaveLength(1);
});

test('filterItem hides the items that it rejects', async () => {
  fetchPage.mockResolvedValueOnce(buildPage(['Lamp', 'Chair']));

  await renderWithProviders(<NameList filterItem={(name) => name !== 'Chair'} />);

  await screen.findByText('Lamp');
  expect(screen.queryByText('Chair')).not.toBeOnTheScreen();
});

test('Retry loads a next page that failed', async () => {
  fetchPage.mockResolvedValueOnce(buildPage(['Lamp'], true));
  fetchPage.mockRejectedValueOnce(new Error('page=2 failed'));
  fetchPage.mockResolvedValueOnce(buildPage(['Tent']));
  await renderWithProviders(<NameList />);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
});

test('a pull loads the list again', async () => {
  await renderLoadedList();
  fetchPage.mockResolvedValueOnce(buildPage(['Tent']));

  await pullToRefresh();

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
});

test('a failed refresh keeps the items under a notice', async () => {
  await renderLoadedList();
  fetchPage.mockRejectedValueOnce(new Error('page=1 failed'));

  await pullToRefresh();

  await screen.findByText("We couldn't refresh this.");
  expect(screen.getByText('Lamp')).toBeOnTheScreen();
});

test('a pull while offline says so', async () => {
  await renderLoadedList();
  await act(() => onlineManager.setOnline(false));

  await pullToRefresh();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test("a tap on the list's focused tab scrolls to the top", async () => {
  const Tab = createBottomTabNavigator();
  fetchPage.mockResolvedValueOnce(buildPage(['Lamp']));
  await renderWithProviders(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Names" component={NameList} />
    </Tab.Navigator>,
  );
  await screen.findByText('Lamp');

  await userEvent.press(screen.getByText('Names'));

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })),
  );
});
