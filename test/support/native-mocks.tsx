// @shopify/flash-list 2.0.2's own jestSetup replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router/testing-library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// jest-expo's ExpoUI stub lacks getMaterialColors, which every Android @expo/ui Host calls.
jest.mock('../../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule', () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));

// The native sheet reports the end of its dismissal through a native event, which Jest never emits.
jest.mock('@expo/ui/community/bottom-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    BottomSheet: function BottomSheet({ ref, onClose, children }) {
      useImperativeHandle(ref, () => ({ close: onClose }));
      return children;
    },
  };
});
