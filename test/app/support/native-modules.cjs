jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

// The router's test library puts a partial mock in Reanimated's place. The real one runs under Jest.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');

// React Native's mock of ScrollView has no native tag, and Reanimated follows a scroll view by its tag.
let lastTag = 0;
require('react-native').ScrollView.prototype.getScrollableNode.mockImplementation(function tagOfThisView() {
  return (this.tag ??= ++lastTag);
});
