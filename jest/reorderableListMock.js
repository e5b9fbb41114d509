// The list needs layout and worklets, which Jest lacks. It is a FlatList, and the end-to-end tests cover dragging.
const { FlatList } = require('react-native');

module.exports = {
  __esModule: true,
  default: FlatList,
  useIsActive: () => false,
  useReorderableDrag: () => () => undefined,
};
