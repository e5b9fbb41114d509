const shippedMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle, useState } = require('react');

/** The shipped mock renders a modal's content even while it is closed. */
function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

module.exports = { ...shippedMock, __esModule: true, BottomSheetModal };
