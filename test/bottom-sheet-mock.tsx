const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');

/** The library's mock renders a modal in place. The real one renders it beside the screens. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

export const bottomSheetMock = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
