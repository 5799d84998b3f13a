require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('uniwind', () => ({ useCSSVariable: names => names.map(() => '#000000') }));
jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(async () => {}), NotificationFeedbackType: { Success: 'success' } }));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, default: require('react-native').View, BottomSheetScrollView: require('react-native').View }));

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: require('react-native').View, DateTimePickerAndroid: { open: jest.fn() } }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return { ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'), measureParentSize: box(844), measureFirstChildLayout: box(844), measureItemLayout: box(60) };
});
