/** react-native-safe-area-context measures the window again only after a transition of its hidden element. */
export function remeasureSafeAreaOnResize(): void {
  addEventListener('resize', () => {
    document
      .querySelectorAll('body > div')
      .forEach((element) => element.dispatchEvent(new Event('webkitTransitionEnd')));
  });
}
