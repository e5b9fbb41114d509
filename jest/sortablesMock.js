// react-native-sortables needs layout and worklets, which Jest lacks. The end-to-end tests cover dragging.
const { createElement, Fragment } = require('react');

module.exports = {
  Grid: ({ data, renderItem, keyExtractor }) =>
    data.map((item, index) => createElement(Fragment, { key: keyExtractor(item) }, renderItem({ item, index }))),
  Handle: ({ children }) => children,
};
