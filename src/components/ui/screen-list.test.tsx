import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ScreenList } from './screen-list';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function listOf(...kinds) {
  return <SafeAreaInsetsContext value={INSETS}><ScreenList data={kinds.map(kind => ({ kind }))} renderItem={({ item }) => <Text>{item.kind}</Text>} /></SafeAreaInsetsContext>;
}

it('survives a row that reports its size after the list has shrunk', async () => {
  render(listOf('first', 'last'));
  let cell = await screen.findByText('last');
  while (!cell.props.onLayout)
    cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(listOf('first'));
  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 50 } } })).not.toThrow();
});
